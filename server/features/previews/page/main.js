import { fail, fetchContent, loadScript, refuse, showNotes, tell } from './host.js';

function followTheme({ data, source }) {
  // The zip library sends messages to itself.
  if (source === window) return;
  for (const [name, value] of Object.entries(JSON.parse(data).theme ?? {})) {
    document.documentElement.style.setProperty(name, value);
  }
}

// The page never leaves: a link to the outside is the app's to offer.
function followLink(event) {
  const address = event.target.closest('a')?.getAttribute('href');
  if (typeof address !== 'string') return;
  event.preventDefault();
  if (address.startsWith('#')) document.getElementById(address.slice(1))?.scrollIntoView();
  else tell({ type: 'link', address });
}

// Android's web view delivers to the document, and others to the window. Capturing hears both.
window.addEventListener('message', followTheme, true);
document.addEventListener('click', followLink);
tell({ type: 'started' });

try {
  const content = await fetchContent();
  if (content.kind === 'none') refuse(content.notes[0]);
  else {
    const { show } = await loadScript(`page/${content.kind}.js`);
    showNotes(content.notes);
    await show(content);
    tell({ type: 'shown' });
  }
} catch (error) {
  fail(error);
}

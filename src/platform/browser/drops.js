const FROM_THIS_PAGE = 'application/x-cadran';

export const pickedOf = (file) => ({ name: file.name, mime: file.type, size: file.size, content: file });

const holdsFiles = ({ types }) => types.includes('Files') && !types.includes(FROM_THIS_PAGE);

// Word and Excel copy a picture of their text along with it.
const isRichText = ({ types }) => types.includes('text/plain') && types.includes('text/html');

export function onDropped(listener, { orPasted }) {
  const watching = new AbortController();
  const on = (type, hear) => window.addEventListener(type, hear, { signal: watching.signal });

  function take(event, transfer) {
    if (!holdsFiles(transfer)) return;
    event.preventDefault();
    const items = [...transfer.items].filter(({ kind }) => kind === 'file');
    const files = items.filter((item) => !item.webkitGetAsEntry()?.isDirectory);
    listener({
      files: files.map((item) => pickedOf(item.getAsFile())),
      hadFolders: files.length < items.length,
    });
  }

  on('dragstart', (event) => event.dataTransfer.setData(FROM_THIS_PAGE, 'yes'));
  on('dragover', (event) => holdsFiles(event.dataTransfer) && event.preventDefault());
  on('drop', (event) => take(event, event.dataTransfer));
  if (orPasted) on('paste', (event) => isRichText(event.clipboardData) || take(event, event.clipboardData));
  return () => watching.abort();
}

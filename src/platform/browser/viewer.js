import { MINUTE } from '@cadran/common/time.js';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { kept } from './kept.js';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

function Frame({ ref, address, title, onMessage, onLoad }) {
  const frame = useRef(null);

  // A sandboxed page has no origin to name.
  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, '*'),
  }));

  useEffect(() => {
    const hear = ({ source, data }) => source === frame.current?.contentWindow && onMessage(data);
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onMessage]);

  return (
    <iframe ref={frame} src={address} title={title} sandbox="allow-scripts" onLoad={onLoad} style={FILL} />
  );
}

function Player({ address, title, onError, onNoPicture }) {
  return (
    <video
      src={address}
      aria-label={title}
      controls
      autoPlay
      playsInline
      onError={onError}
      onLoadedMetadata={({ target }) => target.videoWidth === 0 && onNoPicture()}
      style={{ ...FILL, background: 'black' }}
    />
  );
}

const save = async (href, { name }) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

async function saveHeld(content, file) {
  const address = URL.createObjectURL(new Blob([content], { type: file.mime }));
  await save(address, file);
  // Safari reads it only once its own question has been answered.
  setTimeout(() => URL.revokeObjectURL(address), MINUTE);
}

export const viewer = {
  Frame,
  Player,
  // Most sites refuse to be framed, and a page can't tell which.
  openLink: async (address) => void window.open(address, '_blank', 'noopener,noreferrer'),
  save,
  saveText: saveHeld,
  kept,
  saveKept: saveHeld,
  dropCopies: kept.clear,
};

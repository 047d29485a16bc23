import { dateIn, timeIn } from '@cadran/common/time.js';
import { useMe } from '../../../hooks/useMe.js';
import { usePlatform } from '../../../platform/context.js';

// A browser that can't write MP4 records WebM.
const EXTENSIONS = { 'image/jpeg': 'jpg', 'audio/mp4': 'm4a', 'audio/webm': 'weba' };

/** Gives a function from what the camera or the microphone left at a `uri` to a file to upload, named by its time. */
export function useMadeFile() {
  const { timeZone } = useMe().workspace;
  const { fileAt } = usePlatform().uploads;
  return async (uri, mime, stem) => {
    const file = await fileAt(uri, mime);
    const time = `${dateIn(Date.now(), timeZone)} ${timeIn(Date.now(), timeZone).replace(':', '.')}`;
    return { ...file, name: `${stem} ${time}.${EXTENSIONS[file.mime] ?? file.mime.split('/')[1]}` };
  };
}

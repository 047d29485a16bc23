import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { addUpload } from '../../store/uploads.js';

const SOURCES = {
  files: { icon: 'file-upload-outline', label: 'uploads.fromFiles' },
  photos: { icon: 'image-multiple-outline', label: 'uploads.fromPhotos' },
  camera: { icon: 'camera-outline', label: 'uploads.fromCamera' },
};
const OFFER_SETTINGS_MS = 10_000;

export const useUploads = (group) =>
  useSelector((state) => state.uploads.filter((upload) => upload.group === group), shallowEqual);

/**
 * `pick(source)` opens one of the `sources`, and uploads what is chosen into a `group`. It tells of its own
 * failures, and resolves once the picker has closed.
 *
 * - `record`: `{ url, module, data }` of a record to create for each file, as surely as an outbox item.
 * - `accepts`: narrows the types and the size, as in common/uploads.js.
 * - `single`: the picker offers one file, of those types.
 * - `takesDrops`: files that are dropped on the page count as chosen. So do pasted ones, unless each becomes a
 *   `record` with no chance to look at it.
 * - `admit(files)`: hears of the chosen files and their ids at once, and gives those to upload.
 */
export function useUploader({ group, record, accepts, single, takesDrops, admit = (files) => files }) {
  const t = useT();
  const dispatch = useDispatch();
  const device = usePlatform().uploads;

  const [denied, setDenied] = useState(false);
  useEffect(() => {
    if (!denied) return undefined;
    const settings = { label: t('uploads.openSettings'), onPress: () => Linking.openSettings() };
    const hide = showToast(t('uploads.cameraDenied'), 'error', settings);
    const timer = setTimeout(() => setDenied(false), OFFER_SETTINGS_MS);
    return () => {
      hide();
      clearTimeout(timer);
    };
  }, [denied, t]);

  const explain = (error) =>
    error.code === 'camera_denied' ? setDenied(true) : showToast(t('uploads.notPicked'), 'error');

  function upload(picked) {
    const files = picked.map((each) => ({ ...each, id: randomUUID() }));
    const admitted = admit(files);
    for (const file of files) {
      if (admitted.includes(file)) dispatch(addUpload(file, { group, record, accepts })).catch(explain);
      else file.discard?.();
    }
  }

  const takeDropped = useEffectEvent(({ files, hadFolders }) => {
    if (hadFolders) showToast(t('uploads.noFolders'), 'error');
    upload(files);
  });
  const orPasted = !record;
  useEffect(
    () => (takesDrops ? device.onDropped?.(takeDropped, { orPasted }) : undefined),
    [device, takesDrops, orPasted],
  );

  return {
    pick: (source) =>
      device
        .pick(source, single && accepts.types)
        .then(upload)
        .catch(explain),
    sources: device.sources.map((source) => ({
      source,
      icon: SOURCES[source].icon,
      label: t(SOURCES[source].label),
    })),
  };
}

/** An uploader's sources as the choices of a menu, by name. iOS shows no picker over a dialog that is closing. */
export const choicesOf = ({ sources, pick }, closeMenu) =>
  Object.fromEntries(
    sources.map(({ source, ...look }) => [
      source,
      { ...look, stays: true, onPress: () => pick(source).then(closeMenu) },
    ]),
  );

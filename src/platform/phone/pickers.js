import { SECOND } from '@cadran/common/time.js';
import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const ANDROID_10 = 29;

// On an older Android the picker opens the camera only for an app that may write to the whole storage.
const hasCamera = !(Platform.OS === 'android' && Platform.Version < ANDROID_10);

export const sources = hasCamera ? ['files', 'photos', 'camera'] : ['files', 'photos'];

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) throw { code: 'camera_denied' };
  const { assets } = await launchCameraAsync();
  // The camera names its file with a UUID.
  const name = `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;
  return { assets: assets?.map((asset) => ({ ...asset, name: name + new File(asset.uri).extension })) };
}

const PICKERS = {
  files: () => getDocumentAsync({ multiple: true }),
  // Android's apps give a CSV file any of half a dozen types, so none is ruled out.
  table: () => getDocumentAsync(),
  photos: () => launchImageLibraryAsync({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }),
  camera: takePhoto,
};

const forOneOf = (types) => ({
  files: () => getDocumentAsync({ type: types.map((type) => type.replace(/\/$/, '/*')) }),
  photos: () => launchImageLibraryAsync({ mediaTypes: ['images'] }),
  camera: takePhoto,
});

export function fileAt(uri, mime) {
  const content = new File(uri);
  return {
    content,
    mime,
    name: content.name,
    size: content.size,
    discard: () => content.exists && content.delete(),
  };
}

export async function pick(source, oneOf) {
  const { assets } = await (oneOf ? forOneOf(oneOf) : PICKERS)[source]();
  return (assets ?? []).map(({ uri, name, fileName, mimeType, duration }) => {
    const file = fileAt(uri, mimeType ?? '');
    return {
      ...file,
      name: name ?? fileName ?? file.name,
      durationSec: duration ? duration / SECOND : undefined,
    };
  });
}

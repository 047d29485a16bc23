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
  photos: () => launchImageLibraryAsync({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }),
  camera: takePhoto,
};

const forOneOf = (types) => ({
  files: () => getDocumentAsync({ type: types.map((type) => type.replace(/\/$/, '/*')) }),
  photos: () => launchImageLibraryAsync({ mediaTypes: ['images'] }),
  camera: takePhoto,
});

export async function pick(source, oneOf) {
  const { assets } = await (oneOf ? forOneOf(oneOf) : PICKERS)[source]();
  return (assets ?? []).map(({ uri, name, fileName, mimeType, duration }) => {
    const file = new File(uri);
    return {
      name: name ?? fileName ?? file.name,
      mime: mimeType ?? '',
      size: file.size,
      durationSec: duration ? duration / SECOND : undefined,
      content: file,
      discard: () => file.exists && file.delete(),
    };
  });
}

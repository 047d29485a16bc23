import { useEventListener } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer, VideoView } from 'expo-video';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { kept } from './kept.js';

// The library hands an address that is not on this list to the system, without asking us.
const ASK_ABOUT_ALL = ['*'];
// A file's name holds 255 bytes, and a character takes up to 4.
const LONGEST_NAME = 63;

function Frame({ ref, address, title, onMessage, onLoad, onError }) {
  return (
    <WebView
      ref={ref}
      source={{ uri: address }}
      aria-label={title}
      originWhitelist={ASK_ABOUT_ALL}
      onShouldStartLoadWithRequest={({ url }) => url === address}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      bounces={false}
      incognito
    />
  );
}

function Player({ address, title, onError, onNoPicture }) {
  const player = useVideoPlayer(address, (made) => made.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks: tracks }) => {
    if (tracks.length > 0 && !tracks.some((track) => track.isSupported)) onNoPicture();
  });
  return <VideoView player={player} aria-label={title} style={styles.player} />;
}

const copies = () => new Directory(Paths.cache, 'shared');
const dropCopies = () => copies().exists && copies().delete();

function placeFor({ id = 'text', name }) {
  // Android returns before the other app has read a copy, so each one stays until the next is made.
  dropCopies();
  const folder = new Directory(copies(), id);
  folder.create({ intermediates: true });
  const harmless = [...name.replace(/[\\/:*?"<>|%#[\]^]|^\.+$/g, '_')].slice(-LONGEST_NAME).join('');
  return new File(folder, harmless);
}

const share = (copy, { name, mime }) => shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });

const save = async (address, file) => share(await File.downloadFileAsync(address, placeFor(file)), file);

async function saveText(text, file) {
  const copy = placeFor(file);
  await copy.write(text);
  await share(copy, file);
}

async function saveKept(original, file) {
  const copy = placeFor(file);
  await original.copy(copy);
  await share(copy, file);
}

export const viewer = {
  Frame,
  Player,
  shares: true,
  save,
  saveText,
  kept,
  saveKept,
  dropCopies: () => [dropCopies, kept.clear].forEach((drop) => drop()),
  openLink: (address) => openBrowserAsync(address),
};

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: 'black' },
});

import { useEventListener } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer, VideoView } from 'expo-video';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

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

async function save(address, { id, name, mime }) {
  // Android returns before the other app has read a copy, so each one stays until the next is made.
  dropCopies();
  const folder = new Directory(copies(), id);
  folder.create({ intermediates: true });
  const harmless = [...name.replace(/[\\/:*?"<>|%#[\]^]|^\.+$/g, '_')].slice(-LONGEST_NAME).join('');
  const copy = await File.downloadFileAsync(address, new File(folder, harmless));
  await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
}

export const viewer = {
  Frame,
  Player,
  shares: true,
  save,
  dropCopies,
  openLink: (address) => openBrowserAsync(address),
};

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: 'black' },
});

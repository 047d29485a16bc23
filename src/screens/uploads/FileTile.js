import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { RADIUS, TOUCH } from '../../constants/themes.js';

const LOOKS = [
  { types: /^image\//, icon: 'file-image-outline', tone: 'orange' },
  { types: /^video\//, icon: 'file-video-outline', tone: 'orange' },
  { types: /^audio\//, icon: 'file-music-outline', tone: 'orange' },
  { types: /\/pdf$/, icon: 'file-pdf-box', tone: 'red' },
  { types: /spreadsheet|excel|csv|tab-separated/, icon: 'file-table-outline', tone: 'green' },
  { types: /presentation|powerpoint/, icon: 'file-chart-outline', tone: 'orange' },
  { types: /word|text|rtf/, icon: 'file-document-outline', tone: 'blue' },
  { types: /zip|compressed|x-tar/, icon: 'folder-zip-outline', tone: 'grey' },
  { types: /^/, icon: 'file-outline', tone: 'grey' },
];

/** A file's thumbnail, or else the icon of its type. */
export function FileTile({ file: { mime, thumbnailUrl } }) {
  const { tones } = useTheme();
  const server = useSelector((state) => state.session.server);
  const [broken, setBroken] = useState(null);
  const { icon, tone } = LOOKS.find(({ types }) => types.test(mime));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      {thumbnailUrl && thumbnailUrl !== broken ? (
        <Image
          alt=""
          source={server + thumbnailUrl}
          // A copy on disk would outlast signing out.
          cachePolicy="memory"
          onError={() => setBroken(thumbnailUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
});

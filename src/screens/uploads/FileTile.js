import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Picture } from '../../components/Picture.js';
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
  const { icon, tone } = LOOKS.find(({ types }) => types.test(mime));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Picture url={thumbnailUrl}>
        <Icon name={icon} tone={tone} />
      </Picture>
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

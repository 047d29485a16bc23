import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { SPACE } from '../../constants/themes.js';

/** A button for each source of a `useUploader`. */
export function SourceButtons({ uploader: { sources, pick }, label }) {
  return (
    <View role="group" aria-label={label} style={styles.buttons}>
      {sources.map(({ source, ...button }) => (
        <Button key={source} look="outlined" {...button} onPress={() => pick(source)} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingVertical: SPACE.xs },
  button: { flexGrow: 1, maxWidth: '100%' },
});

import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { LanguageChips } from '../settings/LanguageChips.js';

/** The frame of the screens that come before Home. */
export function EntryPage({ title, children }) {
  const t = useT();
  return (
    <Page root alone title={title}>
      <View style={styles.column}>
        <View style={styles.centred}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <Text variant="headlineSmall" tone="blue" bold>
            {t('common.appName')}
          </Text>
          <Text tone="grey" centred>
            {t('auth.tagline')}
          </Text>
        </View>
        {children}
        <View style={styles.centred}>
          <LanguageChips />
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: SPACE.md },
  centred: { alignItems: 'center', paddingVertical: SPACE.sm },
  logo: { width: 80, height: 80, marginBottom: SPACE.sm },
});

import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { countUnsent } from '../../store/outbox.js';
import { THEME_CHOICES, themeChosen } from '../../store/preferences.js';
import { signOut } from '../../store/signIn.js';
import { TogglesCard } from '../notifications/TogglesCard.js';
import { ReminderSettings } from '../reminders/ReminderSettings.js';
import { LanguageChips } from './LanguageChips.js';

function SignOutButton() {
  const t = useT();
  const dispatch = useDispatch();
  const count = useSelector(countUnsent);
  const [asking, setAsking] = useState(false);
  const leave = useAction(() => (count > 0 ? setAsking(true) : dispatch(signOut())));
  return (
    <>
      <Button look="outlined" tone="red" icon="logout" label={t('settings.signOut')} {...leave} />
      {asking && (
        <ConfirmDialog
          title={t('settings.unsentTitle')}
          message={t('settings.unsentMessage', { count })}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const me = useMe();
  const format = useFormat();
  const theme = useSelector((state) => state.preferences.theme);

  return (
    <Page title={t('settings.title')}>
      <Card rows title={t('settings.display')}>
        <Row icon="palette-outline" title={t('settings.theme')} />
        <View style={styles.choice}>
          <Chips
            label={t('settings.theme')}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(choice) => dispatch(themeChosen(choice))}
          />
        </View>
        <Row icon="translate" title={t('settings.language')} />
        <View style={styles.choice}>
          <LanguageChips />
        </View>
      </Card>
      <TogglesCard />
      <ReminderSettings />
      <Card rows title={t('settings.account')}>
        <Row icon="account-outline" title={me.name} lines={[me.email]} />
        <Row
          icon="domain"
          title={me.workspace.name}
          lines={[t('settings.timeZone', { zone: format.city(me.workspace.timeZone) })]}
        />
        <Row
          icon="lock-outline"
          title={t(me.hasPassword ? 'password.change' : 'password.chooseTitle')}
          onPress={() => navigation.navigate('Password')}
        />
      </Card>
      <SignOutButton />
      <Text variant="bodySmall" tone="grey" centred>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: 12 } });

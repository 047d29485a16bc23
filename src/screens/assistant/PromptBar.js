import { check } from '@cadran/common/i18n/fieldErrors.js';
import { prompt as schema } from '@cadran/common/schemas/assistant.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { PROMPT_DRAFT } from '../../store/assistantApi.js';
import { MessageField } from '../chat/writing/MessageField.js';

export function PromptBar({ onAsk }) {
  const t = useT();
  const { atDesk } = usePlatform();
  const draft = useDraft(PROMPT_DRAFT);
  const [typed, setTyped] = useState(draft.restored?.typed ?? '');
  const { data: prompt, fields } = check(schema, typed);
  const send = () => prompt && onAsk({ prompt });

  function type(text) {
    setTyped(text);
    if (text) draft.keep({ typed: text });
    else draft.drop();
  }

  return (
    <View style={styles.bar}>
      {Boolean(fields && typed.trim()) && (
        <Text variant="bodySmall" role="alert" tone="red">
          {t(...fields.body)}
        </Text>
      )}
      <View style={styles.line}>
        <MessageField
          autoFocus={atDesk}
          aria-label={t('assistant.prompt')}
          placeholder={t('assistant.prompt')}
          value={typed}
          onChangeText={type}
          keys={{ Enter: send }}
        />
        <IconButton icon="send" tone={prompt ? 'blue' : 'grey'} label={t('assistant.ask')} onPress={send} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs, paddingLeft: 12 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
});

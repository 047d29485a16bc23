import { check } from '@cadran/common/i18n/fieldErrors.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useT } from '../../hooks/useT.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { Input } from './TextField.js';

/** One field and its button, which `send(text, id)` one record after another. It keeps a `draft`. */
export function Composer({ draft: key, schema, label, kind, button, send }) {
  const t = useT();
  const draft = useDraft(key);
  const [typed, setTyped] = useState(draft.restored?.typed ?? '');
  const [failure, setFailure] = useState(null);
  const latest = useRef(typed);

  function type(text) {
    latest.current = text;
    setTyped(text);
    setFailure(null);
    if (text) draft.keep({ typed: text });
    else draft.drop();
  }

  const sending = useAction(async () => {
    const text = latest.current;
    const { data, fields } = check(schema, text);
    if (fields) return setFailure(t(...fields.body));
    await send(data, draft.idFor({ data }));
    draft.forgetSent();
    // What was typed while this one was on its way is the start of the next.
    return type(latest.current.startsWith(text) ? latest.current.slice(text.length) : latest.current);
  }, setFailure);

  const submit = () => !sending.busy && latest.current.trim() && sending.onPress();
  const byEnter = { enterKeyHint: 'send', blurOnSubmit: false, onSubmitEditing: submit };

  return (
    <View style={styles.composer}>
      <View style={styles.line}>
        <View style={styles.field}>
          <Input
            {...{ label, kind }}
            {...(kind !== 'long' && byEnter)}
            placeholder={label}
            value={typed}
            error={Boolean(failure)}
            onChangeText={type}
          />
        </View>
        <IconButton {...button} tone={typed.trim() ? 'blue' : 'grey'} onPress={submit} />
      </View>
      {failure && (
        <Text variant="bodySmall" role="alert" tone="red">
          {failure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.sm },
  field: { flex: 1 },
});

import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Chips } from '../../components/Chips.js';
import { Labelled } from '../../components/form/Labelled.js';
import { Input } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { useT } from '../../hooks/useT.js';
import { around, eachLine } from './markup.js';
import { Prose } from './Prose.js';

const TOOLS = [
  { icon: 'format-title', label: 'articles.tools.heading', apply: eachLine(() => '## ') },
  { icon: 'format-bold', label: 'articles.tools.bold', apply: around('**', '**') },
  { icon: 'format-italic', label: 'articles.tools.italic', apply: around('_', '_') },
  { icon: 'format-list-bulleted', label: 'articles.tools.list', apply: eachLine(() => '- ') },
  {
    icon: 'format-list-numbered',
    label: 'articles.tools.steps',
    apply: eachLine((index) => `${index + 1}. `),
  },
  { icon: 'link-variant', label: 'articles.tools.link', apply: around('[', '](https://)') },
];

/** The text of an article, with buttons that write its Markdown, and its preview. */
export function BodyField({ form, onChanging }) {
  const t = useT();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'body' });
  const [isPreview, setPreview] = useState(false);
  // Given to the field only after a button, since a selection that is always given makes Android's cursor jump.
  const [imposed, impose] = useState();
  const [input, selected] = [useRef(), useRef()];

  function write(text, selection) {
    onChanging();
    onChange(text);
    impose(selection);
  }

  function markUp(apply) {
    const atEnd = { start: value.length, end: value.length };
    const { text, selection } = apply(value, selected.current ?? atEnd, t('articles.sample'));
    selected.current = selection;
    input.current.focus();
    write(text, selection);
  }

  function onSelectionChange({ nativeEvent }) {
    selected.current = nativeEvent.selection;
    impose(undefined);
  }

  const views = [
    { value: false, label: t('articles.write') },
    { value: true, label: t('articles.preview') },
  ];
  const preview = value.trim() ? (
    <Prose body={value} />
  ) : (
    <Text tone="grey">{t('articles.nothingToPreview')}</Text>
  );

  return (
    <Labelled label={t('articles.body')} hint={isPreview ? undefined : t('articles.bodyHint')} error={error}>
      <Chips label={t('articles.view')} options={views} value={isPreview} onChange={setPreview} />
      {isPreview ? (
        <View style={styles.preview}>{preview}</View>
      ) : (
        <>
          <View style={styles.tools}>
            {TOOLS.map(({ icon, label, apply }) => (
              <IconButton key={icon} icon={icon} label={t(label)} onPress={() => markUp(apply)} />
            ))}
          </View>
          <Input
            {...{ value, onSelectionChange }}
            ref={input}
            kind="long"
            numberOfLines={14}
            label={t('articles.body')}
            selection={imposed}
            error={Boolean(error)}
            onChangeText={(text) => write(text)}
            contentStyle={styles.text}
          />
        </>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  text: { height: 280, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  preview: { paddingTop: 12 },
});

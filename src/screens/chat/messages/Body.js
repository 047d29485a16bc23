import { spelt, splitAtMentions } from '@cadran/common/chat/messages.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, Text as Span, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { useTheme } from 'react-native-paper';
import { Button, IconButton } from '../../../components/Button.js';
import { Link, WithLinks } from '../../../components/LinkedText.js';
import { Text } from '../../../components/Text.js';
import { RADIUS, SPACE } from '../../../constants/themes.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useT } from '../../../hooks/useT.js';
import { startOf, treeOf } from './code.js';

function Mention({ id, name }) {
  const { navigate } = useNavigation();
  return (
    <Link address={`/app/directory/${id}`} onOpen={() => navigate('Profile', { id })} style={styles.mention}>
      {`@${name}`}
    </Link>
  );
}

const Words = ({ text, names }) =>
  splitAtMentions(text).map((piece, index) =>
    index % 2 === 0 ? (
      <WithLinks key={index} text={piece} />
    ) : (
      <Mention key={index} id={piece} name={names[piece] ?? ''} />
    ),
  );

function CodeBlock({ code }) {
  const t = useT();
  const copy = useCopy();
  return (
    <View style={[styles.block, { backgroundColor: useTheme().colors.surface }]}>
      <ScrollView horizontal contentContainerStyle={styles.lines}>
        <Text role="code" style={[styles.code, styles.unwrapped]}>
          {code}
        </Text>
      </ScrollView>
      <IconButton icon="content-copy" label={t('chat.copyCode')} onPress={() => copy(code)} />
    </View>
  );
}

function WithCode({ body, names }) {
  const { colors } = useTheme();
  const rules = {
    body: ({ key }, children) => <View key={key}>{children}</View>,
    paragraph: ({ key }, children) => (
      <Text key={key} variant="bodyLarge" style={styles.words}>
        {children}
      </Text>
    ),
    text: ({ key, content }) => <Words key={key} text={content} names={names} />,
    fence: ({ key, content }) => <CodeBlock key={key} code={spelt(content, names).replace(/\n$/, '')} />,
    code_inline: ({ key, content }) => (
      <Span key={key} style={[styles.code, { backgroundColor: colors.surface }]}>
        {spelt(content, names)}
      </Span>
    ),
  };
  return <Markdown rules={rules}>{treeOf(body)}</Markdown>;
}

export const Body = memo(function Body({ body, mentionNames: names, onUnfold }) {
  const t = useT();
  const [unfolded, setUnfolded] = useState(null);
  const shown = unfolded === body ? body : startOf(body);

  function unfold() {
    onUnfold();
    setUnfolded(body);
  }

  return (
    <>
      {shown.includes('`') ? (
        <WithCode body={shown} names={names} />
      ) : (
        <Text variant="bodyLarge" style={styles.words}>
          <Words text={shown} names={names} />
        </Text>
      )}
      {shown !== body && <Button look="plain" label={t('common.readMore')} onPress={unfold} />}
    </>
  );
});

const styles = StyleSheet.create({
  words: { lineHeight: 22 },
  mention: { fontWeight: '700', textDecorationLine: 'none' },
  block: { flexDirection: 'row', marginVertical: SPACE.xs, borderRadius: RADIUS.sm },
  lines: { alignItems: 'center', padding: SPACE.sm },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13 },
  unwrapped: { whiteSpace: 'pre' },
});

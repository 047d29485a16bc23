import { spelt, splitAtMentions } from '@cadran/common/chat/messages.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Button } from '../../../components/Button.js';
import { CodeBlock, CodeSpan } from '../../../components/Code.js';
import { Link, WithLinks } from '../../../components/LinkedText.js';
import { Text } from '../../../components/Text.js';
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

function WithCode({ body, names }) {
  const rules = {
    body: ({ key }, children) => <View key={key}>{children}</View>,
    paragraph: ({ key }, children) => (
      <Text key={key} variant="bodyLarge" style={styles.words}>
        {children}
      </Text>
    ),
    text: ({ key, content }) => <Words key={key} text={content} names={names} />,
    fence: ({ key, content }) => <CodeBlock key={key} code={spelt(content, names)} />,
    code_inline: ({ key, content }) => <CodeSpan key={key} code={spelt(content, names)} />,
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
});

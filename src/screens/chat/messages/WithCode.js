// In a file of its own, so that the Markdown library only starts once a message holds code.
import { spelt } from '@cadran/common/chat/messages.js';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { CodeBlock, CodeSpan } from '../../../components/Code.js';
import { treeOf } from './code.js';
import { Paragraph, Words } from './Words.js';

export function WithCode({ body, names }) {
  const rules = {
    body: ({ key }, children) => <View key={key}>{children}</View>,
    paragraph: ({ key }, children) => <Paragraph key={key}>{children}</Paragraph>,
    text: ({ key, content }) => <Words key={key} text={content} names={names} />,
    fence: ({ key, content }) => <CodeBlock key={key} code={spelt(content, names)} />,
    code_inline: ({ key, content }) => <CodeSpan key={key} code={spelt(content, names)} />,
  };
  return <Markdown rules={rules}>{treeOf(body)}</Markdown>;
}

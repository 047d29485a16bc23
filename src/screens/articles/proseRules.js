// How each of Markdown's nodes is drawn.
import { Fragment } from 'react';
import { ScrollView, StyleSheet, Text as Span, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { CodeBlock, CodeSpan } from '../../components/Code.js';
import { isWebAddress, WebLink, WithLinks } from '../../components/LinkedText.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACE } from '../../constants/themes.js';

export const BETWEEN_BLOCKS = 12;

const HEADINGS = ['titleLarge', 'titleLarge', 'titleMedium', 'titleSmall', 'titleSmall', 'titleSmall'];

const textOf = ({ children, content }) => (children.length > 0 ? children.map(textOf).join('') : content);
const isWithin = (parents, type) => parents.some((parent) => parent.type === type);

function Quote({ children }) {
  return (
    <View style={[styles.blocks, styles.quote, { borderColor: useTheme().colors.primary }]}>{children}</View>
  );
}

function Cell({ node, table, children }) {
  const { colors } = useTheme();
  const isHead = node.type === 'th';
  const rows = table.children.flatMap((part) => part.children.slice(0, 20));
  const longest = Math.max(...rows.map((row) => textOf(row.children[node.index]).length));
  const width = Math.min(220, 24 + 8 * longest);
  const look = { width, flexGrow: width, borderColor: colors.outlineVariant };
  return (
    <View
      role={isHead ? 'columnheader' : 'cell'}
      style={[styles.cell, look, isHead && { backgroundColor: colors.surfaceVariant }]}
    >
      <Text selectable bold={isHead} style={{ textAlign: node.attributes.style?.split(':')[1] }}>
        {children}
      </Text>
    </View>
  );
}

/** Only a web address opens. Any other, such as an e-mail address, is written out. */
function Target({ address, label, children }) {
  if (isWebAddress(address)) return <WebLink address={address} written={children} />;
  const bare = address.replace(/^(mailto|tel):|^data:.*/, '');
  return [<Fragment key="label">{children}</Fragment>, label.includes(bare) ? '' : ` (${bare})`];
}

const blocks = (style, role) =>
  function Blocks({ key }, children) {
    return (
      <View key={key} role={role} style={styles[style]}>
        {children}
      </View>
    );
  };

const words = (style) =>
  function Words({ key }, children) {
    return (
      <Span key={key} style={styles[style]}>
        {children}
      </Span>
    );
  };

const heading = (variant, index) => [
  `heading${index + 1}`,
  ({ key }, children) => (
    <Text
      key={key}
      selectable
      role="heading"
      aria-level={Math.max(3, index + 1)}
      bold
      variant={variant}
      style={styles.heading}
    >
      {children}
    </Text>
  ),
];

export const RULES = {
  ...Object.fromEntries(HEADINGS.map(heading)),
  ...{ body: blocks('blocks'), bullet_list: blocks('list', 'list'), ordered_list: blocks('list', 'list') },
  ...{ thead: blocks(null, 'rowgroup'), tbody: blocks(null, 'rowgroup'), tr: blocks('row', 'row') },
  ...{ inline: words(), strong: words('strong'), em: words('em'), s: words('struck') },
  ...{ softbreak: () => '\n', hardbreak: () => '\n' },
  paragraph: ({ key }, children) => (
    <Text key={key} selectable variant="bodyLarge">
      {children}
    </Text>
  ),
  text: ({ key, content }, children, parents) =>
    isWithin(parents, 'link') ? content : <WithLinks key={key} text={content} />,
  link: (node, children) => (
    <Target key={node.key} address={node.attributes.href} label={textOf(node)}>
      {children}
    </Target>
  ),
  // Loading a picture would tell another host who is reading.
  image({ key, content, attributes: { src } }, children, parents) {
    const label = content || (isWebAddress(src) ? src : '');
    return isWithin(parents, 'link') ? (
      label
    ) : (
      <Target key={key} address={src} label={label}>
        {label}
      </Target>
    );
  },
  list_item: ({ key, index }, children, [list]) => (
    <View key={key} role="listitem" style={styles.row}>
      <Text variant="bodyLarge" tone="grey" style={styles.bullet}>
        {list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <View style={[styles.list, styles.item]}>{children}</View>
    </View>
  ),
  blockquote: ({ key }, children) => <Quote key={key}>{children}</Quote>,
  hr: ({ key }) => <Divider key={key} bold />,
  code_inline: ({ key, content }) => <CodeSpan key={key} code={content} />,
  fence: ({ key, content }) => <CodeBlock key={key} code={content} />,
  code_block: ({ key, content }) => <CodeBlock key={key} code={content} />,
  table: ({ key }, children) => (
    <ScrollView key={key} horizontal contentContainerStyle={styles.wide}>
      <View role="table" style={styles.wide}>
        {children}
      </View>
    </ScrollView>
  ),
  th: (...given) => RULES.td(...given),
  td: (node, children, [, , table]) => (
    <Cell key={node.key} {...{ node, table }}>
      {children}
    </Cell>
  ),
};

const styles = StyleSheet.create({
  blocks: { gap: BETWEEN_BLOCKS },
  heading: { marginTop: SPACE.sm },
  list: { gap: SPACE.xs },
  row: { flexDirection: 'row' },
  bullet: { minWidth: SPACE.lg, paddingRight: SPACE.xs },
  item: { flex: 1 },
  quote: { borderLeftWidth: SPACE.xs, borderRadius: RADIUS.sm / 2, paddingLeft: 12 },
  wide: { flexGrow: 1 },
  cell: { padding: SPACE.sm, borderBottomWidth: 1 },
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
});

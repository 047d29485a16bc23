import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { tokensToAST } from 'react-native-markdown-display';
import { markdown } from './markdown.js';
import { BETWEEN_BLOCKS, RULES } from './proseRules.js';

const BLOCKS_AT_ONCE = 40;

const Part = memo(function Part({ blocks, from }) {
  return <Markdown rules={RULES}>{blocks.slice(from, from + BLOCKS_AT_ONCE)}</Markdown>;
});

/** An article's Markdown. A long one shows its start at once, and the rest part by part. */
export function Prose({ body }) {
  const blocks = useMemo(() => tokensToAST(markdown.parse(body, {})), [body]);
  const [drawn, setDrawn] = useState(1);
  const parts = Math.ceil(blocks.length / BLOCKS_AT_ONCE);

  useEffect(() => {
    const timer = drawn < parts && setTimeout(() => setDrawn(drawn + 1), 16);
    return () => clearTimeout(timer);
  }, [drawn, parts]);

  return (
    <View style={styles.prose}>
      {Array.from({ length: Math.min(drawn, parts) }, (_, part) => (
        <Part key={part} blocks={blocks} from={part * BLOCKS_AT_ONCE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ prose: { gap: BETWEEN_BLOCKS } });

import { StyleSheet, Text as Span } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Row } from './Row.js';
import { Text } from './Text.js';

function Marked({ text, marks }) {
  const { color, tint } = useTheme().tones.orange;
  const cuts = [0, ...marks.flat()];
  return cuts.map((from, index) => {
    const piece = text.slice(from, cuts[index + 1]);
    return index % 2 === 0 ? (
      piece
    ) : (
      <Span key={index} style={[styles.mark, { color, backgroundColor: tint }]}>
        {piece}
      </Span>
    );
  });
}

/** A `Row` for what a search found, with the words that it found standing out. */
export function FoundRow({ found: { title, excerpt, marks }, children, ...row }) {
  return (
    <Row title={<Marked text={title} marks={marks.title} />} titleLines={2} {...row}>
      {Boolean(excerpt) && (
        <Text tone="grey" numberOfLines={marks.excerpt.length > 0 ? 3 : 2}>
          <Marked text={excerpt} marks={marks.excerpt} />
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { fontWeight: '700' } });

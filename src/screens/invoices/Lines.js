import { lineAmount } from '@cadran/common/invoices.js';
import { writeNumber } from '@cadran/common/money.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { isPriced } from './invoiceValues.js';

// However long the invoice, only so many rows are ever drawn.
const A_PAGE = 20;

/** The indexes of the lines that show together with the one at `index`. */
export function pageAround(index, count) {
  const within = Math.min(index, count - 1);
  const first = within - (within % A_PAGE);
  return Array.from({ length: Math.min(A_PAGE, count - first) }, (_, offset) => first + offset);
}

/** It goes round, so that the last page is one tap from the first. */
export function LinePager({ page, count, onIndex }) {
  const t = useT();
  if (count <= A_PAGE) return null;
  const [first, last] = [page[0], page.at(-1)];
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        tone="blue"
        label={t('invoices.earlierLines')}
        onPress={() => onIndex((first || count) - 1)}
      />
      <Text tone="grey" centred style={styles.range}>
        {t('invoices.lineRange', { first: first + 1, last: last + 1, total: count })}
      </Text>
      <IconButton
        icon="chevron-right"
        tone="blue"
        label={t('invoices.laterLines')}
        onPress={() => onIndex((last + 1) % count)}
      />
    </View>
  );
}

export const LineRow = memo(function LineRow({ index, currency, faulty, onOpen, ...line }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const priced = isPriced(line);
  return (
    <Row
      title={line.desc || t('invoices.line', { number: index + 1 })}
      titleLines={onOpen && 2}
      lines={[
        priced &&
          line.qty !== '1' &&
          `${writeNumber(line.qty, language)} × ${format.money(line.unitPrice, currency)}`,
      ]}
      trailing={
        priced ? (
          <Text variant="bodyLarge">{format.money(lineAmount(line, currency), currency)}</Text>
        ) : undefined
      }
      onPress={onOpen && (() => onOpen(index))}
    >
      {faulty && (
        <Text variant="bodySmall" tone="red">
          {t('invoices.faultyLine')}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});

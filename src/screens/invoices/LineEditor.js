import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { useAmountProblem } from '../../components/form/AmountField.js';
import { Labelled, Pair } from '../../components/form/Labelled.js';
import { Input, useEnter } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';

function NumberInput({ form, label, value, fault, ...props }) {
  const t = useT();
  const problem = useAmountProblem(value);
  const enter = useEnter(form);
  const message = fault && (problem || t(...fault));
  return (
    <Labelled label={label} hint={value.trim() && problem} error={message && { message }}>
      <Input
        kind="amount"
        selectTextOnFocus
        {...{ label, value }}
        error={Boolean(message)}
        {...enter}
        {...props}
      />
    </Labelled>
  );
}

/** The one line that is being typed. `faults` are what the schema has against its fields. */
export function LineEditor({ form, line, number, faults = {}, autoFocus, onChange, onRemove }) {
  const t = useT();
  const field = (name) => ({ value: line[name], onChangeText: (text) => onChange({ [name]: text }) });
  return (
    <View style={styles.editor}>
      {onRemove && (
        <View style={styles.head}>
          <Text tone="blue" bold>
            {t(line.discount ? 'invoices.discountLine' : 'invoices.line', { number })}
          </Text>
          <IconButton
            once
            icon="delete-outline"
            tone="red"
            label={t('invoices.removeLine', { number })}
            onPress={onRemove}
          />
        </View>
      )}
      <Labelled label={t('invoices.desc')} error={faults.desc && { message: t(...faults.desc) }}>
        <Input
          label={t('invoices.desc')}
          kind="long"
          autoFocus={autoFocus}
          error={Boolean(faults.desc)}
          {...field('desc')}
        />
      </Labelled>
      <Pair>
        <NumberInput form={form} label={t('invoices.qty')} fault={faults.qty} {...field('qty')} />
        <NumberInput
          form={form}
          label={t(line.discount ? 'invoices.takenOff' : 'invoices.unitPrice')}
          fault={faults.unitPrice}
          {...field('unitPrice')}
        />
      </Pair>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 12, paddingBottom: SPACE.xs },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -12,
    marginRight: -SPACE.sm,
  },
});

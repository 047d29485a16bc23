import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LIMITS } from '@cadran/common/limits.js';
import { invoiceLine } from '@cadran/common/schemas/invoices.js';
import { useCallback, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useT } from '../../hooks/useT.js';
import { translators } from '../../i18n/index.js';
import { BLANK_LINE, isBlank, readLine } from './invoiceValues.js';
import { LineEditor } from './LineEditor.js';
import { LinePager, LineRow, pageAround } from './Lines.js';
import { combined, isOvertaken, isSame } from './sharedLines.js';

/** One line is open for typing and the others are rows, so a keystroke draws the same however many there are. */
export function LinesField({ form, currency, stored }) {
  const t = useT();
  const {
    field: { value: lines, onChange: setLines },
    fieldState: { error },
    formState: { submitCount },
  } = useController({ control: form.control, name: 'lines' });
  const [{ index, open, added }, setPlace] = useState({ index: 0, open: lines.length === 1 });
  const onOpen = useCallback((at) => setPlace({ index: at, open: true }), []);

  const linesFrom = useWatch({ control: form.control, name: 'linesFrom' });
  const overtaken = isOvertaken(linesFrom, stored) && !isSame(lines, stored.lines);

  function onChange(next, from = overtaken ? linesFrom : stored) {
    if (stored) form.setValue('linesFrom', isSame(next, stored.lines) ? null : from);
    setLines(next);
  }

  function combine() {
    onChange(combined(linesFrom.lines, lines, stored.lines), stored);
    setPlace({ index: 0 });
  }

  const allBlank = lines.every(isBlank);
  const faultsOf = (line) =>
    isBlank(line) && !allBlank ? undefined : check(invoiceLine, readLine(line)).fields;

  const [tries, setTries] = useState(submitCount);
  if (tries !== submitCount) {
    setTries(submitCount);
    if (lines.some(faultsOf)) onOpen(lines.findIndex(faultsOf));
  }

  const page = pageAround(index, lines.length);
  const change = (at, changes) =>
    onChange(form.getValues('lines').map((line, each) => (each === at ? { ...line, ...changes } : line)));

  function remove(at) {
    onChange(lines.filter((line, each) => each !== at));
    setPlace({ index: at });
  }

  function add(discount) {
    const desc = discount ? translators[form.getValues('locale')]('invoices.discount') : '';
    onChange([...lines, { ...BLANK_LINE, desc, discount }]);
    setPlace({ index: lines.length, open: true, added: true });
  }

  const lineAt = (at) =>
    open && at === index ? (
      <LineEditor
        key={at}
        form={form}
        line={lines[at]}
        number={at + 1}
        faults={error && faultsOf(lines[at])}
        autoFocus={added}
        onChange={(changes) => change(at, changes)}
        onRemove={lines.length > 1 && (() => remove(at))}
      />
    ) : (
      <LineRow
        key={at}
        {...readLine(lines[at])}
        {...{ currency, onOpen }}
        index={at}
        faulty={Boolean(faultsOf(lines[at]))}
      />
    );

  return (
    <Card title={t('invoices.lines')}>
      <LinePager page={page} count={lines.length} onIndex={(at) => setPlace({ index: at })} />
      <View>{page.map(lineAt)}</View>
      {overtaken && (
        <Notice tone={error ? 'red' : 'orange'} message={t('invoices.overtaken')}>
          <Button
            look="outlined"
            tone={error ? 'red' : 'orange'}
            label={t('invoices.combine')}
            onPress={combine}
          />
        </Notice>
      )}
      {error && !overtaken && !lines.some(faultsOf) && <Notice tone="red" message={error.message} />}
      {lines.length < LIMITS.invoiceLines ? (
        <ButtonPair
          secondary={{ icon: 'plus', label: t('invoices.addLine'), onPress: () => add(false) }}
          primary={{ look: 'plain', label: t('invoices.addDiscount'), onPress: () => add(true) }}
        />
      ) : (
        <Notice message={t('invalid.tooManyLines', { limit: LIMITS.invoiceLines })} />
      )}
    </Card>
  );
}

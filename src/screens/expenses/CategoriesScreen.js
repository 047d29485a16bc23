import { LIMITS } from '@cadran/common/limits.js';
import { expenseSettings } from '@cadran/common/schemas/expenses.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { Labelled } from '../../components/form/Labelled.js';
import { Input, useEnter } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { SPACE } from '../../constants/themes.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { setExpenseCategories } from '../../store/expensesApi.js';
import { useExpenseWords } from './useExpenseWords.js';

function NamesField({ form, name }) {
  const t = useT();
  const {
    field: { value: names, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const enter = useEnter(form);
  return (
    <Labelled label={t('expenseCategories.label')} hint={t('expenseCategories.hint')} error={error}>
      <View style={styles.lines}>
        {names.map((text, index) => (
          <View key={index} style={styles.line}>
            <View style={styles.fill}>
              <Input
                label={t('expenseCategories.numbered', { number: index + 1 })}
                {...enter}
                value={text}
                autoFocus={!text}
                maxLength={LIMITS.name}
                onChangeText={(typed) => onChange(names.map((each, at) => (at === index ? typed : each)))}
              />
            </View>
            <IconButton
              once
              icon="delete-outline"
              label={t('uploads.remove', { name: text })}
              onPress={() => onChange(names.filter((each, at) => at !== index))}
            />
          </View>
        ))}
        {names.length < LIMITS.expenseCategories && (
          <Button
            look="outlined"
            icon="plus"
            label={t('expenseCategories.add')}
            onPress={() => onChange([...names, ''])}
          />
        )}
      </View>
    </Labelled>
  );
}

export function ExpenseCategoriesScreen() {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const { categoryOptions } = useExpenseWords();
  const form = useForm({
    draft: 'expense categories',
    schema: expenseSettings,
    defaults: { expenseCategories: categoryOptions().map(({ label }) => label) },
    editing: true,
    toInput: ({ expenseCategories }) => ({
      expenseCategories: expenseCategories.filter((name) => name.trim()),
    }),
    submit: (input) => send(setExpenseCategories, input).then(() => goBack(t('expenseCategories.saved'))),
  });
  return (
    <Page title={t('expenseCategories.title')}>
      <Form form={form}>
        <Card>
          <NamesField form={form} name="expenseCategories" />
        </Card>
      </Form>
    </Page>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm, marginBottom: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { TextField } from '../../components/form/TextField.js';
import { optionsOf } from '../../constants/statuses.js';
import { useT } from '../../hooks/useT.js';

export function TicketFields({ form, autoFocus }) {
  const t = useT();
  return (
    <Card>
      <TextField form={form} name="title" label={t('tasks.titleField')} autoFocus={autoFocus} />
      <TextField form={form} name="description" kind="long" label={t('tasks.description')} />
      <ChipsField
        form={form}
        name="priority"
        label={t('tasks.priority')}
        options={optionsOf('priority', t)}
      />
    </Card>
  );
}

import { workspaceUpdate } from '@cadran/common/schemas/workspace.js';
import { WEEKDAYS } from '@cadran/common/time.js';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { CurrencyField } from '../../components/form/CurrencyField.js';
import { Form } from '../../components/form/Form.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useData, useSend } from '../../hooks/useData.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { administrationApi } from '../../store/administrationApi.js';
import { membersApi } from '../../store/membersApi.js';
import { TimeZoneField } from './TimeZoneField.js';

const toInput = ({ handler, ...values }) => ({ ...values, ticketHandlerId: handler[0]?.id ?? null });

function SettingsForm() {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const format = useFormat();
  const { name, currency, timeZone, firstWeekday, ticketHandlerId: id } = useMe().workspace;
  const { data: handler } = useData(membersApi.member, { id }, { skip: !id });

  const form = useForm({
    draft: 'workspace settings',
    schema: workspaceUpdate,
    editing: true,
    defaults: {
      name,
      currency,
      timeZone,
      firstWeekday,
      handler: id ? [{ id, name: handler?.name ?? '…' }] : [],
    },
    toInput,
    fieldOf: () => ({ ticketHandlerId: 'handler' }),
    async submit(input, { original }) {
      const changes = changesIn(input, toInput(original));
      if (Object.keys(changes).length > 0) await send(administrationApi.changeWorkspace, changes);
      goBack(t('workspaceSettings.saved'));
    },
  });
  const typed = useWatch({ control: form.control });

  return (
    <Form form={form}>
      <Card title={t('workspaceSettings.company')}>
        <TextField form={form} name="name" kind="name" autoComplete="off" label={t('auth.workspace')} />
        {typed.name.trim() !== name && <Notice tone="orange" message={t('workspaceSettings.newName')} />}
        <CurrencyField form={form} name="currency" label={t('workspaceSettings.currency')} />
        {typed.currency !== currency && (
          <Notice tone="orange" message={t('workspaceSettings.newCurrency', { currency: typed.currency })} />
        )}
        <PickField
          form={form}
          name="handler"
          label={t('workspaceSettings.handler')}
          hint={t('workspaceSettings.handlerHint')}
          endpoint={membersApi.members}
          filter={{ active: true }}
        />
      </Card>
      <Card title={t('workspaceSettings.calendar')}>
        <TimeZoneField
          form={form}
          name="timeZone"
          label={t('workspaceSettings.timeZone')}
          hint={t('workspaceSettings.timeZoneHint')}
        />
        {typed.timeZone !== timeZone && (
          <Notice
            tone="orange"
            message={t('workspaceSettings.newZone', { city: format.city(typed.timeZone) })}
          />
        )}
        <ChipsField
          form={form}
          name="firstWeekday"
          label={t('workspaceSettings.firstWeekday')}
          options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
        />
      </Card>
    </Form>
  );
}

export function WorkspaceSettingsScreen() {
  const t = useT();
  return (
    <Page title={t('workspaceSettings.title')}>
      <SettingsForm />
      <Card rows title={t('workspaceSettings.others')}>
        <LinkRow to="Seller" icon="domain" title={t('invoices.seller.title')} />
        <LinkRow to="ExpenseCategories" icon="tag-multiple-outline" title={t('expenseCategories.title')} />
        <LinkRow to="LeaveSettings" icon="calendar-edit" title={t('leave.settings.title')} />
        <LinkRow to="Holidays" icon="flag-variant-outline" title={t('holidays.title')} />
      </Card>
    </Page>
  );
}

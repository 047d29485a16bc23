import { payslipCreate, payslipReplacement } from '@cadran/common/schemas/payslips.js';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Form } from '../../components/form/Form.js';
import { Labelled } from '../../components/form/Labelled.js';
import { PickField } from '../../components/form/PickField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useData, useList } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { payslipsApi, sendPayslip } from '../../store/payslipsApi.js';
import { BLANK_CONTENTS, PayslipFields, readFigures } from './PayslipFields.js';
import { PeriodPicker, usePeriod } from './PeriodPicker.js';
import { usePayslipWords } from './usePayslipWords.js';

/** With an `id`, the form replaces that payslip. */
function usePayslipForm({ id, draft = `payslip ${id}`, defaults }) {
  const t = useT();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  return useForm({
    draft,
    schema: id ? payslipReplacement : payslipCreate,
    defaults: { ...defaults, ...BLANK_CONTENTS },
    toInput: (values) => ({ ...values, ...readFigures(values), memberId: values.memberId?.[0]?.id }),
    async submit(input, { id: newId }) {
      const endpoint = id ? payslipsApi.replacePayslip : payslipsApi.publishPayslip;
      const { memberName } = await dispatch(sendPayslip(endpoint, { ...input, id: id ?? newId }));
      goBack(t('payslips.publishedFor', { name: memberName }));
    },
  });
}

function NewForm({ member }) {
  const t = useT();
  const period = usePeriod();
  const { currency } = useMe().workspace;
  const form = usePayslipForm({
    draft: `payslip of ${period} for ${member?.id ?? 'anyone'}`,
    defaults: { memberId: member ? [{ id: member.id, name: member.name }] : [], period },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'period' });
  return (
    <Form form={form} label={t('payslips.publish')}>
      <Card>
        <PickField
          required
          form={form}
          name="memberId"
          label={t('payslips.member')}
          endpoint={directoryApi.directory}
        />
        <Labelled label={t('payslips.period')} error={fieldState.error}>
          <PeriodPicker value={field.value} onChange={field.onChange} />
        </Labelled>
      </Card>
      <PayslipFields form={form} currency={currency} />
      <Notice message={t('payslips.publishWarning')} />
    </Form>
  );
}

export function NewPayslipScreen({ route }) {
  const t = useT();
  const id = route.params?.memberId;
  const query = useData(directoryApi.profile, { id }, { skip: !id });
  return (
    <Page title={t('payslips.new')} query={id && query}>
      {id ? (member) => <NewForm member={member} /> : <NewForm />}
    </Page>
  );
}

function ReplaceForm({ payslip }) {
  const t = useT();
  const words = usePayslipWords();
  const { id, memberName: name } = payslip;
  const form = usePayslipForm({ id });
  return (
    <Form form={form} label={t('payslips.replace')}>
      <Card rows>
        <Row leading={<Avatar name={name} />} title={name} lines={[words.period(payslip)]} />
      </Card>
      <Notice tone="orange" message={t('payslips.replaceWarning')} />
      <PayslipFields form={form} currency={payslip.currency} />
    </Form>
  );
}

export function ReplacePayslipScreen({ route: { params } }) {
  const t = useT();
  const list = useList(payslipsApi.publishedPayslips, { period: params.period, memberId: params.memberId });
  return (
    <Page title={t('payslips.replaceTitle')} query={list}>
      {({ items: [payslip] }) =>
        payslip ? (
          <ReplaceForm key={payslip.id} payslip={payslip} />
        ) : (
          <EmptyState
            icon="eye-off-outline"
            title={t('errors.unavailable')}
            message={t('payslips.noneTitle')}
          />
        )
      }
    </Page>
  );
}

import { WORKING_WEEK } from '@cadran/common/attendance/shifts.js';
import { shiftAssign } from '@cadran/common/schemas/shifts.js';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { shiftsApi } from '../../store/shiftsApi.js';
import { GroupChips } from './GroupChips.js';
import { ShiftTimes, WeekdaysField } from './ShiftFields.js';

function ShiftForm({ member }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const id = member?.id;

  const form = useForm({
    draft: `shift ${id ?? ''}`,
    schema: shiftAssign,
    defaults: {
      members: member ? [{ id, name: member.name }] : [],
      start: '09:00',
      end: '17:00',
      weekdays: WORKING_WEEK,
      keepOtherDays: false,
      validFrom: useToday(),
      validTo: '',
    },
    toInput: ({ members, validTo, ...values }) => ({
      ...values,
      memberIds: members.map((each) => each.id),
      validTo: validTo || null,
    }),
    fieldOf: () => ({ memberIds: 'members' }),
    async submit(input) {
      const { items } = await send(shiftsApi.assignShifts, input);
      goBack(t('shifts.saved', { count: items.length }));
    },
  });

  const count = useWatch({ control: form.control, name: 'members' }).length;
  const otherDays = [
    { value: false, label: t('shifts.otherDaysOff') },
    { value: true, label: t('shifts.otherDaysKept') },
  ];

  return (
    <Form form={form}>
      <Card>
        <PickField
          several
          form={form}
          name="members"
          label={t('members.title')}
          endpoint={shiftsApi.roster}
        />
        {!id && <GroupChips form={form} name="members" />}
      </Card>
      <Card title={t('shifts.hours')}>
        <ShiftTimes form={form} names={['start', 'end']} />
        <WeekdaysField form={form} label={t('shifts.days')} />
        <ChipsField form={form} name="keepOtherDays" label={t('shifts.otherDays')} options={otherDays} />
      </Card>
      <Card title={t('shifts.period')}>
        <MomentField
          form={form}
          name="validFrom"
          mode="date"
          label={t('shifts.firstDay')}
          hint={t('shifts.firstDayHint')}
        />
        <MomentField
          optional
          form={form}
          name="validTo"
          mode="date"
          label={t('shifts.lastDay')}
          hint={t('shifts.lastDayHint')}
        />
      </Card>
      {count > 1 && <Notice tone="orange" message={t('shifts.replacesAll', { count })} />}
    </Form>
  );
}

export function SetShiftScreen({ route }) {
  const t = useT();
  const id = route.params?.memberId;
  const query = useData(membersApi.member, { id }, { skip: !id });
  return (
    <Page title={t('shifts.set')} query={id && query}>
      {id ? (member) => <ShiftForm member={member} /> : <ShiftForm />}
    </Page>
  );
}

import { ROLES } from '@cadran/common/permissions.js';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';

/** What `useForm` needs to hold a member, or a new one. */
export const memberForm = ({
  name = '',
  email = '',
  department = '',
  role = 'employee',
  managerId,
  managerName,
} = {}) => ({
  defaults: {
    name,
    email,
    department,
    role,
    manager: managerId ? [{ id: managerId, name: managerName }] : [],
    password: '',
  },
  toInput: ({ manager, password, ...values }) => ({
    ...values,
    managerId: manager[0]?.id ?? null,
    password: password || undefined,
  }),
  fieldOf: () => ({ managerId: 'manager' }),
});

/** With no `passwordHint` there is no password field. */
export function MemberFields({ form, emailHint, passwordLabel, passwordHint }) {
  const t = useT();
  const role = useWatch({ control: form.control, name: 'role' });
  const roles = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));

  return (
    <>
      <Card title={t('members.identity')}>
        <TextField form={form} name="name" kind="name" autoComplete="off" label={t('members.name')} />
        <TextField
          form={form}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('auth.email')}
          hint={emailHint}
        />
        {passwordHint && (
          <TextField
            form={form}
            name="password"
            kind="newPassword"
            label={passwordLabel}
            hint={passwordHint}
          />
        )}
      </Card>
      <Card title={t('members.position')}>
        <ChipsField
          form={form}
          name="role"
          label={t('members.role')}
          options={roles}
          hint={t(`members.roleHints.${role}`)}
        />
        <TextField form={form} name="department" label={t('members.department')} />
        <PickField
          form={form}
          name="manager"
          label={t('members.manager')}
          hint={t('members.managerHint')}
          endpoint={membersApi.members}
          filter={{ active: true }}
        />
      </Card>
    </>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Chips } from '../../components/Chips.js';
import { useAction } from '../../hooks/useAction.js';
import { useData } from '../../hooks/useData.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { everyMember } from '../../store/membersApi.js';

/** Fills a field of members with the whole company, or with a department, in one tap. */
export function GroupChips({ form, name }) {
  const t = useT();
  const may = useMay();
  const dispatch = useDispatch();
  const { field } = useController({ control: form.control, name });
  const { data } = useData(directoryApi.departments, undefined, { skip: !may('directory.read') });
  const [group, setGroup] = useState(null);
  const pick = useAction(async (department) => {
    const people = await dispatch(everyMember({ active: true, department }));
    field.onChange(people.map((member) => ({ id: member.id, name: member.name })));
    setGroup({ department, size: people.length });
  });
  const options = [
    { value: '', label: t('shifts.wholeCompany') },
    ...(data?.departments ?? []).map((value) => ({ value, label: value })),
  ];
  return (
    <Chips
      label={t('common.shortcuts')}
      options={options}
      value={group?.size === field.value.length ? group.department : null}
      onChange={pick.onPress}
    />
  );
}

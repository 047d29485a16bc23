import { useData } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { setupApi } from '../../store/administrationApi.js';

const SETUP_STEPS = {
  members: { to: 'ImportMembers' },
  shifts: { to: 'SetShift' },
  holidays: { to: 'Holidays' },
  billing: { to: 'Seller' },
  signIns: { to: 'Members', params: { show: 'awaited' } },
};

/** A new workspace's first `steps`, and how many are `done`. Nothing for others than administrators, or once hidden. */
export function useSetup() {
  const { setupDismissed } = useMe().workspace;
  const may = useMay();
  const skip = !may('workspace.edit') || setupDismissed;
  const { data } = useData(setupApi.setup, undefined, { skip });
  if (skip || !data) return null;
  const steps = Object.entries(SETUP_STEPS).map(([name, link]) => ({ name, link, done: data[name] }));
  return { steps, done: steps.filter(({ done }) => done).length, total: steps.length };
}

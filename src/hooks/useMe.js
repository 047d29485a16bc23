import { allows } from '@cadran/common/permissions.js';
import { createContext, use } from 'react';

/** The signed-in member. A context, so that screens keep theirs until they have left with a sign-out. */
export const MeContext = createContext(null);

export const useMe = () => use(MeContext);

/** Gives `may(need)`, for menus and whole screens. What may be done with a record is in its `can`. */
export function useMay() {
  const me = useMe();
  return (need) => !need || allows(me.permissions, need);
}

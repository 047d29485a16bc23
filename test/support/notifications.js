export const inboxOf = ({ api }) => api.get('/notifications');

/** The titles in a member's inbox, newest first. */
export const toldTo = async (member) => (await inboxOf(member)).items.map(({ title }) => title);

export const unreadOf = async ({ api }) => (await api.get('/home')).notifications.unreadCount;

export const pushedTo = ({ frames }) =>
  frames.filter(({ type }) => type === 'notification').map(({ data }) => data);

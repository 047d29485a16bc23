export const addTask = ({ api }, title, fields) => api.post('/tasks', { title, ...fields });

export const giveTask = (giver, assignee, title, fields) =>
  addTask(giver, title, { assigneeId: assignee.id, ...fields });

export const readTask = ({ api }, { id }) => api.get(`/tasks/${id}`);
export const editTask = ({ api }, { id }, changes) => api.patch(`/tasks/${id}`, changes);
export const deleteTask = ({ api }, { id }) => api.delete(`/tasks/${id}`);

/** The titles of the tasks that a member finds, in the list's order. */
export const titlesFor = async ({ api }, query) =>
  (await api.get('/tasks', query)).items.map(({ title }) => title);

export const boardCounts = async ({ api }, query) =>
  (await api.get('/tasks/board', query)).columns.map(({ count }) => count);

export const workAtHome = async ({ api }) => (await api.get('/home')).work;

export const addProject = ({ api }, members, fields) =>
  api.post('/projects', { name: 'Hotel lobby', memberIds: members.map(({ id }) => id), ...fields });

export const readProject = ({ api }, { id }) => api.get(`/projects/${id}`);
export const editProject = ({ api }, { id }, changes) => api.patch(`/projects/${id}`, changes);

export const comment = ({ api }, { id }, body, fields) =>
  api.post(`/tasks/${id}/comments`, { body, ...fields });

export const startTimer = ({ api }, { id }, tap) => api.post(`/tasks/${id}/timer/start`, tap);
export const stopTimer = ({ api }, { id }, tap) => api.post(`/tasks/${id}/timer/stop`, tap);
export const logTime = ({ api }, { id }, times) => api.post(`/tasks/${id}/time-entries`, times);
export const timeOn = async ({ api }, { id }) => (await api.get(`/tasks/${id}/time-entries`)).items;

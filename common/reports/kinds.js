/** Each goes by the name of the module that it counts. */
export const REPORTS = ['tasks', 'tickets', 'attendance'];

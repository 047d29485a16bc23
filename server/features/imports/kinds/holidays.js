import { check } from '@cadran/common/i18n/fieldErrors.js';
import { holidayCreate } from '@cadran/common/schemas/leave.js';
import { addHolidays, holidayDates } from '../../leave/holidays.js';

export const holidays = {
  name: 'holidays',
  need: 'workspace.edit',
  columns: {
    name: {
      required: true,
      also: 'holiday, holiday name, public holiday, bank holiday, jour férié, nom du jour férié, nom jour férié, fête, libellé, intitulé',
    },
    date: { required: true, type: 'date', also: 'dates, holiday date' },
  },

  async prepare(viewer, table, query, transaction) {
    const taken = await holidayDates(viewer, transaction);
    return {
      identify: ({ date }) => ({ key: date, exists: taken.has(date) }),
      check: (values) => check(holidayCreate, values),
    };
  },

  write: addHolidays,
};

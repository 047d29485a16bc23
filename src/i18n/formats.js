import { writeMoney } from '@cadran/common/money.js';
import { addDays, dateIn, daysBetween, HOUR, iso, timeIn, WEEKDAYS } from '@cadran/common/time.js';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { capitalised } from '../utils/text.js';
import { CITIES } from './cities.js';
import { translators } from './index.js';

const DATE_LOCALES = { en: enGB, fr };
const BYTE_UNITS = ['bytes.b', 'bytes.kb', 'bytes.mb', 'bytes.gb'];
const A_SUNDAY = '2023-12-31';

/** Dates, times and amounts in a language, and in the workspace's time zone. */
export function formatsFor(language, { timeZone, firstWeekday, currency }) {
  const t = translators[language];
  const twoDecimals = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });
  const plain = new Intl.NumberFormat(language);
  const oneDecimal = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function written(date, pattern) {
    // French says "1er mars", and then "2 mars".
    const tokens = language === 'fr' && date.endsWith('-01') ? pattern.replace('d', 'do') : pattern;
    return format(new Date(`${date}T12:00:00`), tokens, { locale: DATE_LOCALES[language] });
  }

  const dated = (pattern) => (date) => {
    const thisYear = date.slice(0, 4) === dateIn(Date.now(), timeZone).slice(0, 4);
    return written(date, thisYear ? pattern : `${pattern} yyyy`);
  };

  const date = dated('d MMM');
  const day = (value) => capitalised(dated('EEE d MMM')(value));
  const longDay = (value) => capitalised(dated('EEEE d MMMM')(value));
  const time = (instant) => timeIn(instant, timeZone);
  const weekday = (number) => capitalised(written(addDays(A_SUNDAY, number), 'EEE')).replace('.', '');
  const weekOrder = [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
  const range = (start, end, days) =>
    `${start} – ${end}${days > 0 ? `\u00a0${t('common.daysLater', { days })}` : ''}`;
  const between = (pattern) => (from, to) => {
    const ends =
      from.slice(0, 4) === to.slice(0, 4)
        ? [written(from, pattern), dated(pattern)(to)]
        : [from, to].map((end) => written(end, `${pattern} yyyy`));
    return range(...ends.map(capitalised));
  };

  return {
    date,
    day,
    time,
    weekday,
    weekOrder,
    longDay,
    dayOf: (instant) => longDay(dateIn(instant, timeZone)),
    moment: (instant) => t('common.moment', { date: date(dateIn(instant, timeZone)), time: time(instant) }),
    dates: between('d MMM'),
    days: between('EEE d MMM'),
    shortMonth: (value) => capitalised(written(value, 'LLL')),
    monthOfYear: (value) => capitalised(written(value, 'LLLL yyyy')),
    number: (value) => plain.format(value),
    hours: (hours) => t('common.hours', { hours: twoDecimals.format(hours) }),
    money: (amount, code = currency) => writeMoney(amount, code, language),
    percent: (count) => t('common.percent', { count }),
    shift: ({ start, end }) => range(start, end, end <= start ? 1 : 0),

    span: (start, end) =>
      end
        ? range(time(start), time(end), daysBetween(dateIn(start, timeZone), dateIn(end, timeZone)))
        : range(time(start), '…'),

    city(zone) {
      const name = zone.split('/').at(-1);
      return CITIES[language][name] ?? name.replaceAll('_', ' ');
    },

    minutes(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      const parts = [
        hours > 0 && t('common.hours', { hours }),
        (minutes > 0 || !hours) && t('common.minutes', { minutes }),
      ];
      return parts.filter(Boolean).join('\u00a0');
    },

    bytes(count) {
      const power = BYTE_UNITS.filter(
        (unit, index) => index > 0 && count >= 1000 * 1024 ** (index - 1),
      ).length;
      const size = count / 1024 ** power;
      return t(BYTE_UNITS[power], { size: oneDecimal.format(size < 10 ? size : Math.round(size)) });
    },

    stopwatch: (elapsed) => `${Math.floor(elapsed / HOUR)}${iso(elapsed).slice(13, 19)}`,

    weekdays(numbers) {
      if (numbers.length === WEEKDAYS.length) return t('common.everyDay');
      const days = weekOrder.filter((number) => numbers.includes(number));
      const inARow =
        days.length > 2 && weekOrder.indexOf(days.at(-1)) - weekOrder.indexOf(days[0]) < days.length;
      return inARow ? range(weekday(days[0]), weekday(days.at(-1))) : days.map(weekday).join(', ');
    },
  };
}

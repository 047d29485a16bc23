const TYPED = /^(\d{1,2})(?:\s*[:.h]?\s*(\d\d))?\s*(?:h|([ap])\.?m?\.?)?$/i;

/** `HH:mm` for a time as people type it, such as 830, 8:30, 8h30 or 8 pm. Anything else gives null. */
export function readTime(text) {
  const [, hours, minutes = '00', half] = TYPED.exec(text.trim()) ?? [];
  if (hours === '24' && minutes === '00' && !half) return '00:00';
  if (!(hours <= (half ? 12 : 23) && minutes < 60)) return null;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const isTime = (text) => readTime(text) === text;

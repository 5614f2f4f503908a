import dayjs from 'dayjs';

// A day is "YYYY-MM-DD" and a month "YYYY-MM", in the device's calendar. dayjs reads both as local, never as UTC.
const DAY = 'YYYY-MM-DD';
const MONTH = 'YYYY-MM';

export function dayOf(moment: Date | number): string {
  return dayjs(moment).format(DAY);
}

export function today(): string {
  return dayOf(Date.now());
}

/** Noon, which every day has, whatever daylight saving does to midnight. */
export function noonOf(day: string): Date {
  return dayjs(`${day}T12:00`).toDate();
}

export function isDay(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;
}

export function addDays(day: string, days: number): string {
  return dayjs(noonOf(day)).add(days, 'day').format(DAY);
}

/** "6 Jan 2027", which no region misreads. */
export function dayText(day: string): string {
  return dayjs(noonOf(day)).format('D MMM YYYY');
}

/** "6 Jan, 09:44". */
export function momentText(moment: string | number): string {
  return dayjs(moment).format('D MMM, HH:mm');
}

export function thisMonth(): string {
  return dayjs().format(MONTH);
}

export function addMonths(month: string, months: number): string {
  return dayjs(noonOf(`${month}-01`))
    .add(months, 'month')
    .format(MONTH);
}

export function monthText(month: string): string {
  return dayjs(noonOf(`${month}-01`)).format('MMMM YYYY');
}

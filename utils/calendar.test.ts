import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { addDays, addMonths, dayText, isDay, monthText } from './calendar';

/** A process reads its time zone once, so each zone needs its own. `body` returns the result. */
function inZone(zone: string, body: string): unknown {
  const script = `
    const calendar = require('./utils/calendar');
    const { duplicateQuote, saveQuote } = require('./services/entities/quoteCommands');
    const { openTestAccount, quoteInput } = require('./testing/accounts');
    (async () => { ${body} })().then((result) => console.log(JSON.stringify(result)));`;
  const options = { cwd: join(__dirname, '..'), env: { ...process.env, TZ: zone }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], options));
}

test.each(['Europe/Berlin', 'Australia/Sydney', 'America/Santiago'])(
  'in %s a date stays put through the picker and three saves, also when the clocks change',
  (zone) => {
    const days = ['2027-01-01', '2027-03-28', '2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31'];
    const result = inZone(
      zone,
      `const account = await openTestAccount();
      const results = [];
      for (const date of ${JSON.stringify(days)}) {
        let quote = quoteInput({ date });
        for (let saves = 0; saves < 3; saves++) {
          quote = await saveQuote(account, date, { ...quote, date: calendar.dayOf(calendar.noonOf(quote.date)) });
        }
        results.push([quote.date, calendar.addDays(calendar.addDays(date, -1), 1), calendar.isDay(date)]);
      }
      return results;`,
    );
    expect(result).toEqual(days.map((day) => [day, day, true]));
  },
);

test.each([
  ['Australia/Sydney', '2027-01-31T13:30:00Z', '2027-02-01'],
  ['Europe/Berlin', '2027-01-31T23:30:00Z', '2027-02-01'],
  ['America/Los_Angeles', '2027-02-01T07:30:00Z', '2027-01-31'],
])('in %s a quote made at %s is dated %s', (zone, moment, day) => {
  const result = inZone(
    zone,
    `const account = await openTestAccount({ now: () => Date.parse('${moment}') });
    return (await duplicateQuote(account, quoteInput())).date;`,
  );
  expect(result).toBe(day);
});

test('only real days are days', () => {
  expect(['2028-02-29', '2027-12-31'].map(isDay)).toEqual([true, true]);
  expect(['2027-02-29', '2027-13-01', '2027-1-6', '0027-01-06', '', '2027-01-06T00:00'].some(isDay)).toBe(false);
});

test('days and months roll over, and are written so that no region misreads them', () => {
  expect(addDays('2027-12-15', 30)).toBe('2028-01-14');
  expect([addMonths('2027-01', -1), addMonths('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
  expect([dayText('2027-01-06'), monthText('2027-01')]).toEqual(['6 Jan 2027', 'January 2027']);
});

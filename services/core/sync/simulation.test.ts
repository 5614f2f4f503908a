import { runSchedule } from '@/testing/simulation/schedule';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 200);
const FIRST = Number(process.env.SYNC_FIRST_SCHEDULE ?? 1);

test(
  `three devices lose nothing and end equal, in ${SCHEDULES} seeded schedules`,
  async () => {
    const totals: Record<string, number> = {};
    for (let seed = FIRST; seed < FIRST + SCHEDULES; seed++) {
      for (const [hazard, count] of Object.entries(await runSchedule(seed)))
        totals[hazard] = (totals[hazard] ?? 0) + count;
    }
    const rare = Object.keys(totals).filter((hazard) => totals[hazard] < Math.floor(SCHEDULES / 20));
    expect(rare).toEqual([]);
  },
  60_000 + SCHEDULES * 2000,
);

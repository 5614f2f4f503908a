import { availableParallelism, loadavg } from 'node:os';
import { runCommand } from '../entries/command';
import { ENGINES, needing, scratchDatabase } from '../testing/databases';
import { startServer } from '../testing/serverProcess';
import { runLoad, type Outcome, type Phase } from './loadRun';

const PLAN = { owners: 200, busySeconds: 60, idleSeconds: 10 };
const POLL_SECONDS = 30;

function phaseText({ perSecond, medianMs, p99Ms, errors }: Phase): string {
  const owners = perSecond * POLL_SECONDS;
  return `${perSecond}/s, median ${medianMs} ms, p99 ${p99Ms} ms, ${errors} errors: ${owners} owners at the poll`;
}

function report({ busy, idle, records, lost }: Outcome): void {
  console.log(`  push and pull  ${phaseText(busy)}`);
  console.log(`  idle pull      ${phaseText(idle)}`);
  console.log(
    `  ${records} records, ${lost} lost; load average ${loadavg()[0]?.toFixed(1)} on ${availableParallelism()} cores`,
  );
  if (busy.errors + idle.errors + lost > 0) process.exitCode = 1;
}

runCommand(async () => {
  for (const engine of ENGINES) {
    const { skip } = needing(engine);
    console.log(skip ? `Skipped ${engine}: ${skip}.` : `${engine}: ${PLAN.owners} owners for ${PLAN.busySeconds} s`);
    if (skip) continue;
    const database = await scratchDatabase(engine);
    const server = await startServer(database.env);
    try {
      report(await runLoad(server.url, PLAN));
    } finally {
      await server.dispose();
      await database.drop();
    }
  }
});

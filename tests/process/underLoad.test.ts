import { execFileSync } from 'node:child_process';
import { upsert } from '@/scripts/lib/leaguePlan';
import { httpApi } from '@/sync/api/httpApi';
import { reasons, tryoutDay } from '@/tests/rules/phones';
import { mongodPid, realCopies } from './copies';
import { startWriters } from './writers';

const { newFolder, start } = realCopies();

test('kill -9 of mongod, then of the server, loses no rating of thirty writing coaches', async () => {
  const folder = newFolder();
  const { url, stop } = await start(folder);
  const writers = await startWriters([url]);
  await writers.progress();
  process.kill(mongodPid(folder), 'SIGKILL');
  await writers.progress();
  await stop('SIGKILL');
  await start(folder, { PORT: new URL(url).port });
  await writers.progress();
  await writers.expectNothingLost();
}, 300_000);

test('after a copy of the stopped folder is put back, phones put back what came between', async () => {
  const folder = newFolder();
  let copy = await start(folder);
  async function whileStopped(commands: string) {
    await copy.stop();
    execFileSync('sh', ['-ec', commands], { cwd: folder });
    copy = await start(folder, { PORT: new URL(copy.url).port });
  }
  const day = await tryoutDay(httpApi(copy.url));
  const { owner, coach, leagueId, editTryout, onServer } = day;
  editTryout({ status: 'closed' });
  await owner.sync();
  await whileStopped('tar -czf backup.tar.gz -C data .');

  const id = owner.client.newId();
  editTryout({ status: 'open' });
  day.submit(owner, upsert('athlete', { id, leagueId, firstName: 'Walk', lastName: 'Up' }));
  await owner.sync();
  await coach.sync();
  day.tap(coach, 0, 4);
  day.tap(coach, 0, 2, id);
  await coach.sync();
  await whileStopped('mv data data.before-restore; mkdir data; tar -xzf backup.tar.gz -C data');
  expect((await onServer())[0]).toBeUndefined();

  for (const phone of [coach, owner, coach]) await phone.sync();
  expect([(await onServer())[0], (await onServer(id))[0], reasons(coach)]).toEqual([4, 2, []]);
}, 300_000);

import { runJob } from '@/core/job';
import { planOf, tableOf } from '@/tests/rosterText';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { addAthletes } from './addAthletes';

test('an import that is cut off and run again adds everybody once', async () => {
  const { client, view, leagueId } = await sampleOwner();
  const before = view.athletes().length;
  const rows = Array.from({ length: 600 }, (_, at) => `P${at},Sample,${at % 2 ? 100 + at : ''}`);
  const table = tableOf('First,Last,Bib', ...rows);

  const cutOff = addAthletes(client, leagueId, planOf(table, view.athletes()).athletes);
  cutOff.next();
  const { done } = cutOff.next().value;
  expect(view.athletes()).toHaveLength(before + done);

  const plan = planOf(table, view.athletes());
  expect(plan.skipped).toHaveLength(done);
  await runJob(addAthletes(client, leagueId, plan.athletes), () => {});
  await client.syncNow();
  expect(client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
  expect(view.athletes()).toHaveLength(before + 600);
});

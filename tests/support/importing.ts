import { runImport } from '@/app/import/runImport';
import { undoImport } from '@/core/roster/importChanges';
import { runJob } from '@/core/utils/job';
import { upsert } from '@/scripts/lib/leaguePlan';
import { lastImportPreference } from '@/sync/lastImport';
import { planOf, tableOf } from '../rosterText';

/** What the owner does to a roster on one device. Each step syncs before and after. */
export function rosterOn(client, leagueId) {
  const view = client.league(leagueId);
  async function submit(...changes) {
    client.submit(leagueId, changes);
    await client.syncNow();
  }
  return {
    view,
    submit,
    edit: (id, fields) => submit(upsert('athlete', { id, ...fields })),
    remove: (id) => submit({ entity: 'athlete', op: 'delete', payload: { id } }),
    named: (name) => view.athletes().find(({ firstName }) => firstName === name),
    plan: (lines, decisions) =>
      planOf(tableOf(...lines), view, decisions, view.league().extraColumns),
    async import(lines, decisions) {
      await client.syncNow();
      const plan = this.plan(lines, decisions);
      await runJob(runImport(client, leagueId, plan, 'roster.csv'), () => {});
      const { waiting } = client.status();
      await client.syncNow();
      expect(client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
      return { ...plan, sent: waiting };
    },
    undo: () =>
      submit(
        ...view.read(undoImport, client.preferences.get(lastImportPreference(leagueId))).changes,
      ),
  };
}

import { bibClashes, clashWords } from '../checkIn/clashes';
import type { TryoutRow } from '../league/rows';
import { withFields } from '../league/stamps';
import { hasOwnList } from '../reading/athletes';
import type { Child } from '../reading/children';
import { bibKey } from '../text/bib';
import { fold } from '../text/fold';
import type { ImportPlan } from './plan';

const CLASHES_SHOWN = 5;

const groupsOf = (children: readonly Child[]): Set<string> =>
  new Set(children.map(({ ageGroup }) => fold(ageGroup ?? '')));

/** What an import would do that no single row shows. */
export function importWarnings(plan: ImportPlan, tryouts: readonly TryoutRow[]): string[] {
  const { added, before, staying } = plan;
  const after = [...staying, ...added.map(({ athlete }) => withFields({} as Child, athlete))];

  const [had, has] = [groupsOf(before), groupsOf(after)];
  const emptied = tryouts.flatMap((tryout) => {
    const lost = tryout.ageGroups?.filter((group) => had.has(fold(group)) && !has.has(fold(group)));
    if (!lost?.length || hasOwnList(tryout)) return [];
    return `${tryout.name} is for ${lost.join(', ')}, which will be empty. Edit the tryout’s age groups after the import.`;
  });

  const worn = new Map(before.map((child) => [child.id, bibKey(child)]));
  const clashes = bibClashes(after).filter((clash) =>
    clash.some((one) => worn.get(one.id) !== bibKey(one)),
  );
  const words = clashes.slice(0, CLASHES_SHOWN).map((clash) => clashWords(clash));
  if (clashes.length > CLASHES_SHOWN) words.push(`In all, ${clashes.length} bibs are shared.`);
  return clashes.length > 0 ? [...emptied, `After the import, ${words.join(' ')}`] : emptied;
}

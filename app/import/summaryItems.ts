import type { Child } from '@/core/reading/children';
import type { Decision, Decisions, ImportPlan, LeftOutRow, MatchedRow } from '@/core/roster/plan';
import type { ValidRow } from '@/core/roster/readRoster';

/** A button's words, and what it says of which rows, by line, or children, by id. */
export interface Action {
  title: string;
  keys: (number | string)[];
  /** Without one, they go back to what the rules make of them. */
  decision?: Decision;
}

export type SummaryItem =
  | { type: 'heading'; title: string; actions: Action[] }
  | { type: 'leftOut'; row: LeftOutRow }
  | { type: 'changed'; row: MatchedRow }
  | { type: 'added'; row: ValidRow }
  | { type: 'missing'; child: Child };

export const isDisputed = ({ changes }: MatchedRow): boolean =>
  changes.some((one) => one.isDisputed);

export function actionOn(rows: { line: number }[], title: string, decision: Decision): Action {
  return { title, decision, keys: rows.map(({ line }) => line) };
}

function section(
  title: string,
  items: SummaryItem[],
  ...actions: (Action | false)[]
): SummaryItem[] {
  if (items.length === 0) return [];
  const forSeveral = actions.filter((one): one is Action => one && one.keys.length > 1);
  return [{ type: 'heading', title: `${items.length} ${title}`, actions: forSeveral }, ...items];
}

const leftOutItem = (row: LeftOutRow): SummaryItem => ({ type: 'leftOut', row });
const changedItem = (row: MatchedRow): SummaryItem => ({ type: 'changed', row });
const addedItem = (row: ValidRow): SummaryItem => ({ type: 'added', row });
const missingItem = (child: Child): SummaryItem => ({ type: 'missing', child });

/** What may need a decision comes first. */
export function summaryItems(
  { leftOut, matched, changed, added, missing }: ImportPlan,
  decisions: Decisions,
): SummaryItem[] {
  const unsure = leftOut.filter(({ kind }) => kind === 'unsure');
  const clear = unsure.filter(({ maybe }) => maybe?.length === 1);
  const disputed = matched.filter(isDisputed);
  const undisputed = matched.filter((row) => !isDisputed(row));
  const addable = leftOut.filter(({ kind }) => kind === 'bib' || kind === 'namesake');
  const hasBibs = addable.some(({ athlete }) => athlete?.bib);
  const all = `Add all ${addable.length}`;
  // A row that was answered stays in sight, so that the answer can be taken back.
  const isChanged = new Set(changed);
  const isShown = (row: MatchedRow): boolean =>
    isChanged.has(row) || decisions.get(row.line)?.includes('noChange') === false;
  return [
    ...section(
      'to check',
      unsure.map(leftOutItem),
      actionOn(clear, `Same child for all ${clear.length}`, 'sameChild'),
    ),
    ...section(
      'that you changed too',
      disputed.map(changedItem),
      actionOn(disputed, 'Use the file’s for all', 'useFile'),
    ),
    ...section(
      'left out',
      leftOut.filter(({ kind }) => kind !== 'unsure').map(leftOutItem),
      actionOn(addable, hasBibs ? `${all} with bibs` : all, 'withBib'),
      hasBibs && actionOn(addable, `${all} without`, 'withoutBib'),
    ),
    ...section('changed', undisputed.filter(isShown).map(changedItem)),
    ...section('not in this file', missing.map(missingItem)),
    ...section('new', added.map(addedItem)),
  ];
}

import type { ScaleWords, SkillRow, TryoutRow } from '../league/rows';
import { withEdits, type FieldEdits } from '../league/stamps';
import { latestScale, type ScaleHistory } from '../skills/scaleHistory';
import type { Edit } from './edit';
import type { Rescaling } from './rescale';

/** A rubric is long. Further back than this, an undo carries the newer words over instead. */
const MOST_REPLACED = 8;

/** Words are for the scale that their change sets, else the one that it names, else today's. */
export function placeOfWords(
  { changeId }: Edit,
  history: ScaleHistory,
  { scaleId }: Rescaling,
): number {
  return [changeId, scaleId, latestScale(history).id]
    .map((wanted) => history.findIndex(({ id }) => id === wanted))
    .find((place) => place >= 0)!;
}

/** Edits the words of a row whose history is up to date. Undoing a scale brings back its words. */
export function withWords<Row extends TryoutRow | SkillRow>(
  edit: Edit,
  row: Row,
  history: ScaleHistory,
  sent: Rescaling & FieldEdits<ScaleWords>,
): Row {
  const { lowLabel, highLabel, stepLabels, wordsOnChips, rubric } = sent;
  const place = placeOfWords(edit, history, sent);
  const setScale = history.find(({ id, leadsTo }) => id === edit.changeId && !leadsTo);
  const edits: FieldEdits<ScaleWords> = {
    ...{ lowLabel, highLabel, stepLabels, wordsOnChips, rubric },
    ...{ stepLabelsOn: stepLabels && place, rubricOn: rubric && place },
    ...row.replacedWords?.find(({ scaleId }) => scaleId === setScale?.undoes)?.words,
  };
  const edited = withEdits(row, edits as FieldEdits<Row>, edit.stamp);
  if (!setScale) return edited;
  const replaced = (Object.keys(edits) as (keyof ScaleWords)[])
    .filter((field) => edits[field] !== undefined)
    .map((field) => [field, row[field] ?? null]);
  if (replaced.length === 0) return edited;
  const latest = { scaleId: setScale.id, words: Object.fromEntries(replaced) };
  return { ...edited, replacedWords: [...(row.replacedWords ?? []), latest].slice(-MOST_REPLACED) };
}

import type { EvaluationRow, Row, TombstoneRow } from '../league/rows';
import { enteredAt } from '../reading/ratings';

/** Format 1's name and shape for an evaluation. */
interface Format1Evaluation {
  kind: 'sheet';
  id: string;
  marks: [slot: number, value: number | null, at: number, scale: number][];
  note?: EvaluationRow['note'];
  late?: { closedAt: number; taken: number[]; refused: number[] };
  origins?: Record<number, [tie: string, commit: number, deviceId: string]>;
}

export type Format1Row =
  Format1Evaluation | { kind: 'deleted'; id: string; marks?: TombstoneRow['skill'] } | Row;

function toEvaluation({ id, marks, note, late, origins }: Format1Evaluation): EvaluationRow {
  const ratings = marks.map(([slot, value, at, scale]) => ({ slot, value, at, scale }));
  const evaluation: EvaluationRow = { kind: 'evaluation', id, ratings, note };
  if (origins)
    evaluation.ties = Object.fromEntries(
      Object.entries(origins).map(([slot, [tie]]) => [slot, tie]),
    );
  if (!late) return evaluation;
  // Format 1 went on counting a refusal after the rating had been sent again.
  const at = late.closedAt;
  const missing = late.refused.filter((slot) => (enteredAt(evaluation, slot) ?? 0) < at);
  return {
    ...evaluation,
    late: { taken: late.taken, refused: missing.map((slot) => ({ slot, at })) },
  };
}

/** A row of format 1 in format 2, for the server and the device. Doing it twice changes nothing. */
export function fromFormat1(row: Format1Row): Row {
  switch (row.kind) {
    case 'sheet':
      return toEvaluation(row);
    case 'deleted':
      return { kind: 'tombstone', id: row.id, skill: row.marks };
    case 'tryout':
      return {
        stepLabelsOn: row.stepLabels && row.scales.length - 1,
        ...row,
        scales: row.scales.map((scale) => ({ ...scale, at: scale.at ?? 0 })),
      };
    case 'member':
      return row.role === 'former' ? { firstJoinedAt: 0, ...row } : row;
    default:
      return row;
  }
}

import { evaluationKey, splitEvaluationKey } from '@/core/league/keys';
import type { SharedRow, EvaluationRow } from '@/core/league/rows';
import type { Packing } from '../storage/pages';

/** The three ids are numbers in the table. Spelt out, they weigh more than a station's ratings. */
type PackedEvaluation = [
  tryout: number,
  athlete: number,
  coach: number,
  ratings: EvaluationRow['ratings'],
];

export const ROW_PACKING: Packing<SharedRow, PackedEvaluation | SharedRow> = {
  pack(row, table) {
    if (row.kind !== 'evaluation' || row.note || row.late) return row;
    const [tryoutId, athleteId, coachId] = splitEvaluationKey(row.id);
    return [
      table.numberOf(tryoutId),
      table.numberOf(athleteId),
      table.numberOf(coachId),
      row.ratings,
    ];
  },

  unpack(packed, texts) {
    if (!Array.isArray(packed)) return packed;
    const id = evaluationKey(texts[packed[0]]!, texts[packed[1]]!, texts[packed[2]]!);
    return { kind: 'evaluation', id, ratings: packed[3] };
  },
};

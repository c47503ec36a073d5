import { sheetKey, splitSheetKey } from '@/core/league/keys';
import type { SharedRow, SheetRow } from '@/core/league/rows';
import type { Packing } from '../storage/pages';

/** The three ids are numbers in the table. Spelt out, they weigh more than a station's marks. */
type PackedSheet = [tryout: number, athlete: number, coach: number, marks: SheetRow['marks']];

export const ROW_PACKING: Packing<SharedRow, PackedSheet | SharedRow> = {
  pack(row, table) {
    if (row.kind !== 'sheet' || row.note || row.late) return row;
    const [tryoutId, athleteId, coachId] = splitSheetKey(row.id);
    return [
      table.numberOf(tryoutId),
      table.numberOf(athleteId),
      table.numberOf(coachId),
      row.marks,
    ];
  },

  unpack(packed, texts) {
    if (!Array.isArray(packed)) return packed;
    const id = sheetKey(texts[packed[0]]!, texts[packed[1]]!, texts[packed[2]]!);
    return { kind: 'sheet', id, marks: packed[3] };
  },
};

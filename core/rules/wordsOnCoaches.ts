import { LIMITS } from '../fields/limits';
import type { TryoutRow } from '../league/rows';
import { winsUnsetField, withStamp } from '../league/stamps';
import { requireRoom, type Edit } from './edit';

/** The tryout with the stamp of leaving a coach out or setting them aside, unless a later one stands. */
export function withWordOnCoach(
  { stamp }: Edit,
  tryout: TryoutRow,
  field: string,
): TryoutRow | undefined {
  if (!winsUnsetField(tryout, field, stamp)) return undefined;
  const stamps = tryout.stamps[field] ? 0 : Object.keys(tryout.stamps).length;
  requireRoom(stamps, LIMITS.leftOutPerTryout, 'A tryout', 'sets of ratings left out');
  return withStamp(tryout, field, stamp);
}

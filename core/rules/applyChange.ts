import { rulesOf, type Change } from '../changes/change';
import { requireMember, requireOwner } from '../league/members';
import type { Edit } from './edit';

/**
 * Writes what a change does into `edit.state`, or throws a `Refusal`. Every rule checks before it
 * writes, so a refused change leaves nothing behind but the count of late refusals.
 */
export function applyChange(edit: Edit, change: Change): void {
  const rules = rulesOf(change);
  if (rules.writer === 'owner') requireOwner(edit.state, edit.userId);
  if (rules.writer === 'member') requireMember(edit.state, edit.userId);
  rules[change.op]!(edit, change.payload);
}

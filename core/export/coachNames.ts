import { fold } from '../fold';
import type { MemberRow } from '../league/rows';

/** A name for each coach that no other has: namesakes and former coaches are numbered. */
export function distinctNames(members: readonly MemberRow[]): string[] {
  const given = members.map(({ displayName }) => fold(displayName));
  const taken = new Set(given);
  return members.map(({ displayName }, index) => {
    if (given.indexOf(given[index]!) === given.lastIndexOf(given[index]!)) return displayName;
    for (let number = 1; ; number++) {
      const name = `${displayName} (${number})`;
      if (taken.has(fold(name))) continue;
      taken.add(fold(name));
      return name;
    }
  });
}

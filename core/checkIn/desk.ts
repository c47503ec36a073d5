import { bibKey } from '../text/bib';
import type { NewChange } from '../changes/change';
import { fold } from '../text/fold';
import type { CheckIn } from '../league/rows';
import type { LeagueState } from '../league/state';
import type { ListedAthlete } from '../reading/athletes';
import { survivorOf } from '../reading/children';
import { highestBib } from '../scoring/bibs';
import { bibClashes, wearsBib, wornKey, type Clash } from './clashes';

export type CheckInEdits = Pick<CheckIn, 'attendance' | 'bib' | 'isRest'> & { checkInId?: string };

export function checkingIn(tryoutId: string, athleteId: string, edits: CheckInEdits): NewChange {
  return { entity: 'checkIn', op: 'upsert', payload: { tryoutId, athleteId, ...edits } };
}

export function undoingCheckIn(tryoutId: string, athleteId: string, checkInId: string): NewChange {
  return { entity: 'checkIn', op: 'delete', payload: { tryoutId, athleteId, checkInId } };
}

const numberOn = (athlete: ListedAthlete): number => highestBib([athlete]);

interface GroupBibs {
  highestInLeague: number;
  /** Who was handed a bib at this tryout, the latest last. */
  handedOut: { id: string; number: number }[];
}

/** Who has come to a tryout and who has which bib. It takes one check-in at a time, at a fixed cost. */
export class Desk {
  readonly counts = { here: 0, absent: 0 };
  private readonly byId = new Map<string, ListedAthlete>();
  private readonly byBib = new Map<string, Set<ListedAthlete>>();
  private readonly sharedBibs = new Set<Set<ListedAthlete>>();
  private readonly groups = new Map<string, GroupBibs>();

  constructor(state: LeagueState, athletes: readonly ListedAthlete[]) {
    const inOrder = [...athletes].sort((a, b) => (a.bibGivenAt ?? 0) - (b.bibGivenAt ?? 0));
    for (const athlete of inOrder) this.update(state, athlete);
  }

  athlete(id: string): ListedAthlete | undefined {
    return this.byId.get(id);
  }

  update(state: LeagueState, athlete: ListedAthlete): void {
    const { id, attendance } = athlete;
    const before = this.byId.get(id);
    if (before?.attendance) this.counts[before.attendance] -= 1;
    if (before?.bib) this.byBib.get(wornKey(before))!.delete(before);
    this.byId.set(id, athlete);
    if (attendance) this.counts[attendance] += 1;
    if (!athlete.bib) return;

    const holders = this.byBib.get(wornKey(athlete)) ?? new Set<ListedAthlete>();
    this.byBib.set(wornKey(athlete), holders.add(athlete));
    if (holders.size > 1) this.sharedBibs.add(holders);

    const [group, number] = [this.groupOf(athlete), numberOn(athlete)];
    if (athlete.bib === survivorOf(state, id)?.bib) {
      group.highestInLeague = Math.max(group.highestInLeague, number);
    } else if (number > 0 && athlete.bib !== before?.bib && athlete.bib !== athlete.walkUp?.bib) {
      group.handedOut.push({ id, number });
    }
  }

  /** Bibs come off a pile, so this counts on from the last one handed out in the age group. */
  nextFreeBib(athlete: Pick<ListedAthlete, 'ageGroup'>): string {
    const { handedOut, highestInLeague } = this.groupOf(athlete);
    const isTakenBack = ({ id, number }: GroupBibs['handedOut'][number]): boolean =>
      numberOn(this.byId.get(id)!) !== number;
    while (handedOut.length > 0 && isTakenBack(handedOut.at(-1)!)) handedOut.pop();
    let next = (handedOut.at(-1)?.number ?? highestInLeague) + 1;
    while (this.byBib.get(bibKey({ ageGroup: athlete.ageGroup, bib: String(next) }))?.size)
      next += 1;
    return String(next);
  }

  /** The others in the athlete's age group who wear this bib. */
  othersWith(athlete: ListedAthlete, bib: string): ListedAthlete[] {
    const holders = this.byBib.get(bibKey({ ageGroup: athlete.ageGroup, bib })) ?? [];
    return [...holders].filter((other) => other.id !== athlete.id && wearsBib(other));
  }

  /** Their own bib, unless they have none or someone who is here already wears it. */
  bibFor(athlete: ListedAthlete): string {
    const { bib } = athlete;
    const isFree =
      bib && !this.othersWith(athlete, bib).some((other) => other.attendance === 'here');
    return isFree ? bib : this.nextFreeBib(athlete);
  }

  clashes(): Clash[] {
    return bibClashes([...this.sharedBibs].flatMap((holders) => [...holders]));
  }

  private groupOf({ ageGroup = '' }: Pick<ListedAthlete, 'ageGroup'>): GroupBibs {
    const key = fold(ageGroup);
    if (!this.groups.has(key)) this.groups.set(key, { highestInLeague: 0, handedOut: [] });
    return this.groups.get(key)!;
  }
}

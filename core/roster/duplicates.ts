import type { AthleteFields } from '../athlete';
import { fold } from '../fold';

type Identity = Pick<AthleteFields, 'firstName' | 'lastName' | 'bib' | 'birthYear'>;

function nameKey({ firstName, lastName, birthYear }: Identity): string {
  // One string, since a full name may have been split in another place.
  return `${birthYear ?? ''}:${fold(`${firstName} ${lastName}`)}`;
}

/**
 * Two athletes are the same when they have the same bib or, if either has no bib, the same name
 * and birth year.
 */
export class KnownAthletes {
  // Each map gives the words that point the user to the athlete.
  private readonly byBib = new Map<string, string>();
  private readonly byName = new Map<string, string>();
  private readonly byNameWithoutBib = new Map<string, string>();

  /** To check an edit, leave the edited athlete out. */
  constructor(inLeague: Iterable<Identity>) {
    for (const athlete of inLeague) this.add(athlete, 'in this league');
  }

  add(athlete: Identity, where: string): void {
    const who = `${athlete.firstName} ${athlete.lastName} ${where}`;
    const name = nameKey(athlete);
    this.byName.set(name, who);
    if (athlete.bib) this.byBib.set(fold(athlete.bib), who);
    else this.byNameWithoutBib.set(name, who);
  }

  /** A sentence that says whom the athlete duplicates, or `null`. */
  duplicateReason(athlete: Identity): string | null {
    const wearer = athlete.bib && this.byBib.get(fold(athlete.bib));
    if (wearer) return `Bib ${athlete.bib} already belongs to ${wearer}.`;
    const namesake = (athlete.bib ? this.byNameWithoutBib : this.byName).get(nameKey(athlete));
    if (!namesake) return null;
    return `Same ${athlete.birthYear ? 'name and birth year' : 'name'} as ${namesake}.`;
  }
}

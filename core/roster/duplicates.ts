import type { AthleteFields } from '../fields/schemas';
import { bibKey } from '../text/bib';
import { fold } from '../text/fold';
import { joinName, nameKey } from './fullName';

function childKey(athlete: AthleteFields): string {
  return `${athlete.birthYear ?? ''}:${nameKey(joinName(athlete))}`;
}

function groupBibKey({ bib, ageGroup }: AthleteFields): string {
  return bibKey({ bib: bib ?? '', ageGroup: ageGroup ?? '' });
}

/** Who has which bib and name. Each question is answered with a sentence for the user, or nothing. */
export class KnownAthletes {
  // Each map gives the words that point the user to the athlete.
  private readonly byBib = new Map<string, string>();
  private readonly byGroupBib = new Map<string, string>();
  private readonly byName = new Map<string, string>();
  private readonly byNameAndBib = new Map<string, string>();

  /** To check an edit, leave the edited athlete out. */
  constructor(inLeague: Iterable<AthleteFields>) {
    for (const athlete of inLeague) this.add(athlete, 'in this league');
  }

  add(athlete: AthleteFields, where: string): void {
    const who = this.addName(athlete, where);
    if (!athlete.bib) return;
    this.byBib.set(fold(athlete.bib), who);
    this.byGroupBib.set(groupBibKey(athlete), who);
  }

  /** Leaves their bib free. */
  addName(athlete: AthleteFields, where: string): string {
    const [who, name] = [`${joinName(athlete)} ${where}`, childKey(athlete)];
    this.byName.set(name, who);
    this.byNameAndBib.set(`${name}\n${fold(athlete.bib ?? '')}`, who);
    return who;
  }

  bibInUse(athlete: AthleteFields, within: 'league' | 'ageGroup'): string | undefined {
    if (!athlete.bib) return undefined;
    const wearer =
      within === 'league'
        ? this.byBib.get(fold(athlete.bib))
        : this.byGroupBib.get(groupBibKey(athlete));
    return wearer && `Bib ${athlete.bib} already belongs to ${wearer}.`;
  }

  /** Someone with the same name and birth year, unless two different bibs tell them apart. */
  namesake(athlete: AthleteFields): string | undefined {
    const name = childKey(athlete);
    const who = athlete.bib
      ? (this.byNameAndBib.get(`${name}\n${fold(athlete.bib)}`) ??
        this.byNameAndBib.get(`${name}\n`))
      : this.byName.get(name);
    return who && `Same ${athlete.birthYear ? 'name and birth year' : 'name'} as ${who}.`;
  }
}

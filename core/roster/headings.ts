import { fold } from '../text/fold';

/**
 * What a column can hold. `fullName` stands in for a first and a last name. A league stores its
 * choices in this order, so a new field goes last.
 */
export const ROSTER_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'bib',
  'birthYear',
  'ageGroup',
  'notes',
  'bibColor',
  'playerId',
] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];

/**
 * The usual headings, best first. A heading must match as a whole, which is what keeps out
 * "Parent first name", "Jersey size" and "Medical notes" without a list of what to avoid.
 */
const USUAL_HEADINGS: Record<RosterField, string> = {
  firstName:
    'first name, first, given name, given names, first names, forename, forenames, fname, name first, prenom, vorname',
  lastName:
    'last name, last, surname, family name, lname, name last, apellido, apellidos, nom famille, nachname',
  fullName:
    'full name, name, names, first last name, name first last, name last first, last first, last name first name, first name last name, nombre completo, nombre, nom, player',
  bib: 'bib, bib number, tryout number, tryout id, pinnie, pinnie number, pinny, pinny number, bib jersey, bib jersey number, jersey bib, jersey bib number, jersey number, uniform number, shirt number, dorsal, dossard, jersey, number, numero, nummer',
  birthYear:
    'birth year, year birth, yob, year born, date birth, birth date, dob, birthday, date birth dob, born, fecha nacimiento, date naissance, geburtsdatum, jahrgang, year',
  ageGroup:
    'age group, age division, age category, age bracket, age level, division, division name, div, category, categoria, categorie, altersklasse, group, league age',
  notes: 'notes, note, coach notes, comments, comment, remarks, notas, notizen',
  bibColor:
    'bib color, bib colour, pinnie color, pinnie colour, pinny color, pinny colour, tryout color, tryout colour, color, colour, jersey color, jersey colour, shirt color, shirt colour',
  playerId:
    'id, id number, person id, membership id, membership number, registration id, registration number, reg id',
};

/** A separator counts as a letter, so that "Name;" is no heading in a file split at commas. */
const WORDS = /[a-z;|\u0370-\u1fff\u3040-\ud7af]+|\d+/g;
const PLAYER_WORD =
  /^(player|athlete|participant|child|kid|student|registrant|camper|skater|swimmer|dancer|gymnast|wrestler)s?$/;
/** A club's member is usually the player, but "Member number" is no bib. */
const MEMBER_WORD = /^(member|attendee|applicant|candidate|enrollee)s?$/;
const FILLER_WORD = /^(s|of|de|the|and|or|what|is|your|legal|optional|required|1)$/;
const NUMBER_WORD = /^(no|num|nr|nbr)$/;
const DATE_FORMAT = /\b(m+|d+|y+)([/.-](m+|d+|y+)){2}\b|\byyyy\b/g;
/** It often comes with its season or its cut-off date. */
const LEAGUE_AGE =
  /(\d{4}\W+)?(little )?(league|playing|season|baseball|softball)[ _]?age(\W+(as of|on|\d).*)?/;
const LONGEST_HEADING = 80;

export interface Meaning {
  field: RosterField;
  /** Its place among the field's usual headings: lower is better. */
  rank: number;
  /** The heading says that it is about the player. */
  isPlayers: boolean;
}

const MEANINGS = new Map(
  ROSTER_FIELDS.flatMap((field) =>
    USUAL_HEADINGS[field]
      .split(', ')
      .map((heading, rank) => [heading.replaceAll(' ', ''), { field, rank }] as const),
  ),
);

export function meaningOf(heading: string): Meaning | null {
  if (heading.length > LONGEST_HEADING) return null;
  const words: string[] =
    fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
      .replace(LEAGUE_AGE, 'league age')
      .replace(DATE_FORMAT, '')
      .replace(/#(?! ?\d)/g, ' number ')
      .match(WORDS) ?? [];
  const isPlayers = words.some((word) => PLAYER_WORD.test(word));
  const isMembers = words.some((word) => MEMBER_WORD.test(word));
  const key = words
    .filter((word) => !PLAYER_WORD.test(word) && !MEMBER_WORD.test(word) && !FILLER_WORD.test(word))
    .map((word) => (NUMBER_WORD.test(word) ? 'number' : word))
    .join('');
  const meaning = MEANINGS.get(key === '' && (isPlayers || isMembers) ? 'player' : key);
  if (isMembers && key === 'number') return { ...MEANINGS.get('id')!, isPlayers };
  return meaning && !(isMembers && meaning.field === 'bib') ? { ...meaning, isPlayers } : null;
}

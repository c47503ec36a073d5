import { plainBib } from '../text/bib';
import { fold } from '../text/fold';
import type { AthleteRow } from '../league/rows';
import { remembered } from '../utils/remembered';

type Listed = Pick<AthleteRow, 'id' | 'firstName' | 'lastName' | 'bib'>;

/** Wider than any bib, so that numbers padded to it sort as text. */
const DIGITS = 16;
const PUNCTUATION = /['.-]/g;
const NO_BIB = '\uffff';

function sortableBib(bib: string | undefined): string {
  return bib ? fold(bib).replace(/\d+/g, (digits) => digits.padStart(DIGITS, '0')) : NO_BIB;
}

// A row is replaced when it is edited, so each key is worked out once and never goes stale.
const bibOrder = remembered(({ bib }: Listed) => sortableBib(bib));
const nameOrder = remembered(
  ({ firstName, lastName, id }: Listed) => `${fold(lastName)}\t${fold(firstName)}\t${id}`,
);

/** The bib as it is searched. Empty if there is none. */
export const foldedBib = remembered(({ bib }: Listed) => plainBib(bib ?? ''));

const searchText = remembered((athlete: Listed) => {
  const last = fold(athlete.lastName);
  // Also without its spaces, so that "delacruz" finds De la Cruz.
  const words = [fold(athlete.firstName), last, last.replaceAll(' ', ''), foldedBib(athlete)];
  return words.join(' ').replace(PUNCTUATION, '');
});

function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Orders bibs, or any text with numbers in it, as people do: 2, 10, 10B. A missing one is last. */
export function compareBibs(a: string | undefined, b: string | undefined): number {
  return compareText(sortableBib(a), sortableBib(b));
}

/** By last name, then first name, whatever their case and accents. */
export function byName(a: Listed, b: Listed): number {
  return compareText(nameOrder(a), nameOrder(b));
}

/** By bib, with athletes who have none at the end, by name. */
export function byBib(a: Listed, b: Listed): number {
  return compareText(bibOrder(a), bibOrder(b)) || byName(a, b);
}

/** A filter for the athletes whose name or bib holds every word of the query. */
export function matchesSearch(query: string): (athlete: Listed) => boolean {
  const words = fold(query).replace(PUNCTUATION, '').split(/[ ,]/).map(plainBib);
  return (athlete) => words.every((word) => searchText(athlete).includes(word));
}

import { plainBib } from '../text/bib';
import { fold } from '../text/fold';
import type { AthleteRow } from '../league/rows';

type Listed = Pick<AthleteRow, 'id' | 'firstName' | 'lastName' | 'bib'>;

interface Keys {
  name: string;
  bib: string;
  foldedBib: string;
  search: string;
}

/** Wider than any bib, so that numbers padded to it sort as text. */
const DIGITS = 16;
const PUNCTUATION = /['.-]/g;
const NO_BIB = '\uffff';

// A row is replaced when it is edited, so its keys are worked out once and never go stale.
const known = new WeakMap<Listed, Keys>();

function sortableBib(bib: string | undefined): string {
  return bib ? fold(bib).replace(/\d+/g, (digits) => digits.padStart(DIGITS, '0')) : NO_BIB;
}

function keysOf(athlete: Listed): Keys {
  let keys = known.get(athlete);
  if (!keys) {
    const first = fold(athlete.firstName);
    const last = fold(athlete.lastName);
    const name = `${last}\t${first}\t${athlete.id}`;
    const bib = `${sortableBib(athlete.bib)}\t${name}`;
    const foldedBib = plainBib(athlete.bib ?? '');
    // Also without its spaces, so that "delacruz" finds De la Cruz.
    const words = `${first} ${last} ${last.replaceAll(' ', '')} ${foldedBib}`;
    keys = { name, bib, foldedBib, search: words.replace(PUNCTUATION, '') };
    known.set(athlete, keys);
  }
  return keys;
}

/** The bib as it is searched. Empty if there is none. */
export function foldedBib(athlete: Listed): string {
  return keysOf(athlete).foldedBib;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Orders bibs, or any text with numbers in it, as people do: 2, 10, 10B. A missing one is last. */
export function compareBibs(a: string | undefined, b: string | undefined): number {
  return compareText(sortableBib(a), sortableBib(b));
}

/** By last name, then first name, whatever their case and accents. */
export function byName(a: Listed, b: Listed): number {
  return compareText(keysOf(a).name, keysOf(b).name);
}

/** By bib, with athletes who have none at the end, by name. */
export function byBib(a: Listed, b: Listed): number {
  return compareText(keysOf(a).bib, keysOf(b).bib);
}

/** A filter for the athletes whose name or bib holds every word of the query. */
export function matchesSearch(query: string): (athlete: Listed) => boolean {
  const words = fold(query).replace(PUNCTUATION, '').split(/[ ,]/).map(plainBib);
  return (athlete) => words.every((word) => keysOf(athlete).search.includes(word));
}

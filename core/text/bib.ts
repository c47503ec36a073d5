import { fold } from './fold';

/** A bib as it is compared: "#7", "07" and "7" are one. */
export function plainBib(bib: string): string {
  return fold(bib)
    .replace(/^#\s*/, '')
    .replace(/^0+(?=\d)/, '');
}

/** The same for two athletes who would be mistaken for each other: a bib is unique in its age group. */
export function bibKey({ bib = '', ageGroup = '' }: { bib?: string; ageGroup?: string }): string {
  return `${fold(ageGroup)}\n${plainBib(bib)}`;
}

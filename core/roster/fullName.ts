import { fold } from '../text/fold';

export const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(da|das|de|del|della|den|der|di|dos|du|el|al|la|le|st\.?|ter|van|von|bin)$/i;

export interface NameParts {
  firstName: string;
  lastName: string;
}

/**
 * Splits "Okoro, Mina" at the comma, and "Mina Okoro" before the last word or before a particle
 * such as "de" or "van". A suffix stays with the last name. One word gives no last name.
 */
export function splitFullName(fullName: string): NameParts {
  const pieces = fullName.split(',').flatMap((piece) => piece.trim() || []);
  const suffixes = pieces.filter((piece) => SUFFIX.test(piece));
  const [lead = '', ...others] = pieces.filter((piece) => !SUFFIX.test(piece));
  if (others.length > 0) {
    return { firstName: others.join(' '), lastName: [lead, ...suffixes].join(' ') };
  }

  const words = lead.split(' ');
  const lastWord = words.length - (SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  if (lastWord < 1) return { firstName: lead, lastName: '' };
  const start = words.findIndex((word, i) => i === lastWord || (i > 0 && PARTICLE.test(word)));
  return {
    firstName: words.slice(0, start).join(' '),
    lastName: [...words.slice(start), ...suffixes].join(' '),
  };
}

/** Empty if both parts are. */
export function joinName({ firstName, lastName }: NameParts): string {
  return `${firstName} ${lastName}`.trim();
}

/** A whole name as it is compared, since two files may split or punctuate it differently. */
export function nameKey(name: string): string {
  return fold(name).replace(/['.]/g, '').replace(/ ?- ?/g, ' ');
}

export const hasSeveralWords = (text: string): boolean => /[\s,]/.test(text);

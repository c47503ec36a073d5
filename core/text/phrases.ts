/** "U10 · Born 2016". A fact that is missing, or false, is left out. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "1 rating", "3 ratings". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Notes as one text, without those that another repeats or goes on from. */
export function joinNotes(notes: readonly (string | undefined)[]): string {
  const texts = [...new Set(notes)].filter((text): text is string => !!text);
  return texts
    .filter((text) => !texts.some((other) => other !== text && `\n${other}`.includes(`\n${text}`)))
    .join('\n');
}

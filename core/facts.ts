/** "U10 · Born 2016". A fact that is missing, or false, is left out. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

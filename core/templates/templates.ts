import { fold } from '../text/fold';
import { baseball } from './baseball';
import { basketball } from './basketball';
import { flagFootball } from './flagFootball';
import { iceHockey } from './iceHockey';
import { lacrosse } from './lacrosse';
import { soccer } from './soccer';
import { softball } from './softball';
import type { Template } from './template';
import { volleyball } from './volleyball';

/** A child is rated against others of their age, whatever the sport. */
const ENDS = { lowLabel: 'Just starting', highLabel: 'Top of age' };

export const TEMPLATES: Template[] = [
  baseball,
  softball,
  soccer,
  basketball,
  volleyball,
  iceHockey,
  flagFootball,
  lacrosse,
].map((template) => ({ ...ENDS, ...template }));

/** What leagues call each sport. Earlier lines win: "Little League softball" is softball. */
const CLUES: [RegExp, Template][] = [
  [/\bflag|american football|futbol americano|gridiron/, flagFootball],
  [/soft ?bal|softbol|fast.?pitch|slow.?pitch/, softball],
  [/base ?bal|beisbol|\bt(ee)?.?ball|little league|coach.?pitch/, baseball],
  [/soccer|futbol|futebol|futsal|fussball|calcio|association football/, soccer],
  [/basket|baloncesto|hoops/, basketball],
  [/voll?e[yi]/, volleyball],
  [/hockey/, iceHockey],
  [/crosse|\blax\b/, lacrosse],
  // Plain "football" is either, depending on the country.
  [/football/, flagFootball],
  [/football/, soccer],
];

/** Every template, starting with those that suit a league's sport as its owner typed it. */
export function templatesFor(sport: string | null | undefined): Template[] {
  const typed = fold(sport ?? '');
  const suited = CLUES.filter(([clue]) => clue.test(typed)).map(([, suits]) =>
    TEMPLATES.find(({ sport }) => sport === suits.sport)!,
  );
  return [...new Set([...suited, ...TEMPLATES])];
}

import { runSeeds, seedsUpTo } from './runSeeds';

const SABOTAGES = [
  {
    rule: 'only a verdict removes a change',
    file: 'sync/steps/push.ts',
    replace: 'if (changes.length === 0) return 0;',
    with: '$& queue.update([], waiting);',
    caughtAs: /shows .* after| lost /,
  },
  {
    rule: 'a tap is written at once',
    file: 'sync/queue/queue.ts',
    replace: 'void this.flush();',
    with: '',
    caughtAs: /shows .* after| lost |still waiting/,
  },
  {
    rule: 'an accepted change stays in the queue until the copy on disk has it',
    file: 'sync/steps/tidy.ts',
    replace: 'const wasSaved = copy.isSaved;',
    with: '$& store.queue.update([], copy.landed());',
    caughtAs: /starts without/,
  },
  {
    rule: 'a sign-out keeps the ratings for a restore',
    file: 'sync/steps/forget.ts',
    replace: "change.entity === 'rating' ||",
    with: '',
    caughtAs: /starts without/,
  },
  {
    rule: 'stamps survive a wrong clock',
    file: 'sync/clock.ts',
    replace: 'this.deviceNow() + offset',
    with: 'this.deviceNow()',
    caughtAs: /its clock is \d+ ms off/,
  },
  {
    rule: 'closing loses nothing',
    file: 'core/rules/closing.ts',
    replace: 'stamp[0] >= closedAt ||',
    with: 'true ||',
    caughtAs: /Verdict "tryout_closed", not "accepted"/,
  },
  {
    rule: 'a late rating follows the scale',
    file: 'core/entities/rating.ts',
    replace: 'return { slot, value, at, scale };',
    with: 'return { slot, value, at, scale: history.length - 1 };',
    caughtAs: /(rating|mean|average) of .* is /,
  },
  {
    rule: 'undoing a change of scale gives each rating its value back',
    file: 'core/skills/scaleHistory.ts',
    replace: 'exact === undefined',
    with: 'true',
    caughtAs: /After undoing the day|(rating|mean|average) of .* is /,
  },
  {
    rule: 'a child who has a rating is here',
    file: 'core/reading/athletes.ts',
    replace: "isRated ? 'here' : ",
    with: '',
    caughtAs: /listing of .* is .*, not ".*here"/,
  },
  {
    rule: 'a closed tryout keeps its own list',
    file: 'core/reading/athletes.ts',
    replace: 'if (!list) {',
    with: 'if (true) {',
    caughtAs: /(listing|Draft sheet) of .* is /,
  },
  {
    rule: 'a coach is sent nobody else’s private ratings',
    file: 'core/league/privacy.ts',
    replace: 'coachId === userId ||',
    with: 'true ||',
    caughtAs: /was sent the private evaluation/,
  },
  {
    rule: 'a device drops the ratings that have become private',
    file: 'sync/copy/pulledRows.ts',
    replace: 'if (!now.includes(tryoutId))',
    with: 'if (true)',
    caughtAs: /private note|(mean|note|listing|Draft sheet) .* is /,
  },
  {
    rule: 'a place is within the age group',
    file: 'core/reading/places.ts',
    replace: 'fold(ageGroup)',
    with: "''",
    caughtAs: /average of .* is /,
  },
  {
    rule: 'an optional event makes nobody incomplete',
    file: 'core/results/coverage.ts',
    replace: '!optional && ',
    with: '',
    caughtAs: /Draft sheet of .* is /,
  },
  {
    rule: 'too few ratings get no rank',
    file: 'core/results/ranks.ts',
    replace: '> median / 2',
    with: '> 0',
    caughtAs: /Draft sheet of .* is /,
  },
];

test.each(SABOTAGES)(
  'the simulation notices when the product breaks the rule that $rule',
  async ({ caughtAs, ...sabotage }) => {
    const isCaught = ({ failure = '' }) => caughtAs.test(failure);
    const outcomes = await runSeeds({ seeds: seedsUpTo(100), sabotage, onOutcome: isCaught });
    expect(outcomes.some(isCaught)).toBe(true);
  },
  300_000,
);

import { expect } from '@playwright/test';
import { sendEdits } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/newChanges';
import { makeLeague } from './support/league';
import { signIn, signUp, test } from './support/people';
import { button, shown } from './support/screens';

/** Sets `hasRead` once a file of this coach's ratings comes off the disk. */
function watchReadsOf(coachId: string) {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    const request = get.call(this, key);
    request.addEventListener('success', () => {
      const text = String(request.result);
      const isTheirs = text.includes(coachId) && text.includes('evaluation');
      if (isTheirs && !String(key).endsWith('.manifest')) Object.assign(window, { hasRead: true });
    });
    return request;
  };
}

test('a league’s screen reads its open tryout’s ratings ahead', async ({ page }) => {
  const owner = await signUp();
  // Enough for the coach's ratings to have a file of their own.
  const athletes = Array.from({ length: 40 }, (_, at) => ({ firstName: 'No', lastName: `${at}` }));
  const league = await makeLeague(owner, { athletes, events: { Running: ['Agility'] } });
  const { tryoutId, skillIds } = league;
  const coach = await league.addCoach();
  const rate = ({ id }) => rating({ tryoutId, athleteId: id }, skillIds.Agility, 2);
  await sendEdits(coach.call, league.athletes.map(rate));
  await signIn(page, owner, league.tryoutPath);
  await expect(shown(page, /^(Ready to go offline|Works offline)/)).toBeVisible();

  await page.addInitScript(watchReadsOf, coach.user.id);
  await page.goto(league.leaguePath);
  await expect(button(page, 'Day one')).toBeVisible();
  await expect.poll(() => page.evaluate('window.hasRead')).toBe(true);
});

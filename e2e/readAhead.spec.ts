import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';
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

/** An owner whose device has stored a coach's ratings of "Day one", and is watched from its next start. */
async function storeRatings(page, prepare = async (_owner, _league) => {}) {
  const owner = await signUp();
  // Enough for the coach's ratings to have a file of their own.
  const athletes = Array.from({ length: 40 }, (_, at) => ({ firstName: 'No', lastName: `${at}` }));
  const league = await makeLeague(owner, { athletes, events: { Running: ['Agility'] } });
  const { tryoutId, skillIds } = league;
  const coach = await league.addCoach();
  const rate = ({ id }) => rating({ tryoutId, athleteId: id }, skillIds.Agility, 2);
  await sendEdits(coach.call, league.athletes.map(rate));
  await prepare(owner, league);
  await signIn(page, owner, league.tryoutPath);
  await expect(shown(page, /^(Ready to go offline|Works offline)/)).toBeVisible();

  await page.addInitScript(watchReadsOf, coach.user.id);
  return { owner, league };
}

test('a league’s screen reads its open tryout’s ratings ahead', async ({ page }) => {
  const { league } = await storeRatings(page);
  await page.goto(league.leaguePath);
  await expect(button(page, 'Day one')).toBeVisible();
  await expect.poll(() => page.evaluate('window.hasRead')).toBe(true);
});

test('it reads nothing ahead while another screen covers it', async ({ page }) => {
  const tryoutId = randomUUID();
  const { owner, league } = await storeRatings(page, async ({ call }, { leagueId }) => {
    await call('POST', '/tryouts', { id: tryoutId, leagueId, name: 'Day two', date: '2098-01-01' });
    const { id: eventId } = await call('POST', '/events', { tryoutId, name: 'Game' });
    await call('POST', '/skills', { eventId, name: 'Vision' });
    await call('PATCH', `/tryouts/${tryoutId}`, { status: 'open' });
  });
  await page.goto(league.leaguePath);
  await button(page, 'Day two').tap();
  await expect(shown(page, /^(Ready to go offline|Works offline)/)).toBeVisible();

  await owner.call('PATCH', `/tryouts/${tryoutId}`, { status: 'closed' });
  await expect(shown(page, 'Scoring is closed.')).toBeVisible();
  await settled(page);
  expect(await page.evaluate('window.hasRead')).toBeUndefined();
  await button(page, 'Back').tap();
  await expect.poll(() => page.evaluate('window.hasRead')).toBe(true);
});

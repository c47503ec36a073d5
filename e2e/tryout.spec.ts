import { expect, type Page } from '@playwright/test';
import { PHONE } from '@/scripts/lib/browser';
import { expectAccessible } from './support/axe';
import { goOffline, goOnline, SMALL_PHONE, test } from './support/people';
import { chip, next, openSheet, openTryout, radio, score, tab } from './support/scoring';
import { button, field, shown } from './support/screens';

/** The list recycles its rows, so their order on screen is not their order in the page. */
async function expectListed(page: Page, firstNames: string[]) {
  const listed = () =>
    page
      .getByRole('button')
      .filter({ hasText: /of \d (rated|event)|Missed/ })
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel!.split(' ')[0]),
      );
  await expect.poll(listed).toEqual(firstNames);
}

test('sorts by bib as numbers, by name and by average, and searches without accents', async ({
  page,
}) => {
  const league = await openTryout(page, {
    athletes: [
      { firstName: 'José', lastName: 'Peña', bib: '10B' },
      { firstName: 'Tess', lastName: 'Lindqvist', bib: '10' },
      { firstName: 'Mina', lastName: 'Okoro', bib: '2' },
    ],
  });
  await league.rate(league.owner, league.athletes[0].id, 'Agility', 5);
  await league.rate(league.owner, league.athletes[2].id, 'Agility', 2);
  await expectListed(page, ['Mina', 'Tess', 'José']);
  await radio(page, 'Name').tap();
  await expectListed(page, ['Tess', 'Mina', 'José']);
  await radio(page, 'Average').tap();
  await expectListed(page, ['José', 'Mina', 'Tess']);

  await page.getByLabel('Search athletes').pressSequentially('PENA jo');
  await expectListed(page, ['José']);
  await score(page, 'José Peña');
  await expect(next(page)).toHaveAccessibleName(/Mina Okoro/);
});

test('progress is mine, the average is everyone’s, and a partial one says so', async ({ page }) => {
  const league = await openTryout(page);
  const coach = await league.addCoach();
  const [mina, jose] = league.athletes;
  for (const skill of ['Sprint 40m', 'Agility', 'Accuracy'])
    await league.rate(coach, mina.id, skill, 4);
  await league.rate(league.owner, jose.id, 'Agility', 3);

  await expect(button(page, 'José Peña')).toHaveText(/1 of 3 rated.*3\.0so far$/);
  await expect(button(page, 'Mina Okoro')).toHaveText(/0 of 3 rated.*4\.0$/);
  await expect(button(page, 'Tess Lindqvist')).toHaveText(/–$/);
  await tab(page, 'Unscored').tap();
  await expectListed(page, ['Mina', 'Tess']);
  await tab(page, 'Everyone').tap();
  await expect(shown(page, '2 of 3 scored')).toBeVisible();
  await tab(page, 'Missed a station').tap();
  await expectListed(page, ['José', 'Tess']);
  await expect(button(page, 'José Peña')).toContainText('Missed Throwing');
});

test('the age group is remembered, and governs Next and the counts', async ({ page }) => {
  await openTryout(page);
  await openSheet(page, /^My station/);
  await radio(page, 'U10').tap();
  await button(page, 'Done').tap();
  await expect(shown(page, '0 of 2 scored')).toBeVisible();
  await score(page, 'Mina Okoro');
  await chip(page, 'Agility: 3').tap();
  await expect(next(page)).toHaveAccessibleName(/Tess Lindqvist/);
  await page.reload();
  await expect(next(page)).toHaveAccessibleName(/Tess Lindqvist/);
  await button(page, 'Back').tap();
  await expectListed(page, ['Mina', 'Tess']);
  await expect(shown(page, '1 of 2 scored')).toBeVisible();
});

test('a draft warns, opens in one tap, and is then ready to go offline', async ({
  page,
  device,
}) => {
  const league = await openTryout(page, { status: 'draft' });
  const coach = await device(await league.addCoach(), { serviceWorkers: 'block' });
  await coach.goto(league.tryoutPath);
  await expect(shown(coach, 'must be opened while coaches have signal')).toBeVisible();
  await expect(button(coach, /^(Open|Edit) tryout$/)).toHaveCount(0);

  await button(page, 'Open tryout').tap();
  await expect(shown(page, 'Works offline')).toBeVisible();
  await expect(
    shown(coach, 'Not ready for offline: this browser has not stored the app'),
  ).toBeVisible();
});

test('the owner sees who has synced before closing, and what came late after', async ({
  page,
  device,
}) => {
  const league = await openTryout(page);
  const coach = await device(await league.addCoach());
  await coach.goto(league.tryoutPath);
  await score(coach, 'Mina Okoro');
  await chip(coach, 'Sprint 40m: 4').tap();
  await expect.poll(league.values).toEqual([4]);
  await goOffline(coach);
  await chip(coach, 'Agility: 3').tap();

  await button(page, 'Close tryout').tap();
  const line = page.getByRole('listitem').filter({ hasText: 'Sample Coach' });
  await expect(line).toHaveText(/Synced.*1 rating in/);
  await expectAccessible(page);
  const closed = page.waitForResponse(
    (response) => !!response.request().postData()?.includes('closed'),
  );
  await button(page.getByRole('dialog'), 'Close tryout').tap();
  await closed;
  // Past any error in the coach's reckoning of the server's clock.
  await coach.waitForTimeout(2000);
  await chip(coach, 'Accuracy: 5').tap();
  await goOnline(coach);

  await expect(shown(page, 'Since closing: 1 taken late, 1 refused.')).toBeVisible();
  const sheet = await openSheet(page, 'Coaches');
  await expect(line).toContainText('2 ratings in · 1 taken late · 1 still refused');
  await expectAccessible(page);
  await button(sheet, 'Close').tap();
  await button(page, 'Reopen tryout').tap();
  await expect(shown(coach, 'Closed – read only')).toHaveCount(0);
});

test('the owner numbers the athletes who have no bib', async ({ page }) => {
  await openTryout(page, {
    athletes: [
      { firstName: 'José', lastName: 'Peña' },
      { firstName: 'Tess', lastName: 'Lindqvist' },
      { firstName: 'Mina', lastName: 'Okoro', bib: '40' },
    ],
  });
  await goOffline(page);
  await button(page, 'Number 2 athletes without a bib').tap();
  await button(page, 'Number athletes').tap();
  await expect(button(page, 'Tess Lindqvist')).toHaveText(/^41/);
  await expect(button(page, 'José Peña')).toHaveText(/^42/);
  await expect(button(page, /without a bib/)).toHaveCount(0);
});

const SIDEWAYS = { width: PHONE.height, height: PHONE.width };

for (const size of [SMALL_PHONE, SIDEWAYS]) {
  test(`at ${size.width}×${size.height}, two athletes and a tall dialog’s buttons need no scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    const league = await openTryout(page);
    await expect(shown(page, 'Works offline')).toBeVisible();
    await expect(button(page, 'José Peña')).toBeInViewport({ ratio: 1 });

    for (const name of ['A', 'B', 'C', 'D']) await league.addCoach(`Coach ${name}`);
    await button(page, 'Close tryout').tap();
    const dialog = page.getByRole('dialog');
    await expect(dialog.getByRole('listitem')).toHaveCount(5);
    await expect(dialog.getByRole('listitem').last()).not.toBeInViewport();
    await expect(button(dialog, 'Close tryout')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
}

test('turning the phone leaves “My station” open, over the list and over the chips', async ({
  page,
}) => {
  async function turnWithSheet(size: typeof PHONE) {
    const sheet = await openSheet(page, /^My station/);
    await page.setViewportSize(size);
    await sheet.getByRole('checkbox', { name: 'Throwing' }).tap();
    await button(sheet, 'Close').tap();
  }
  await openTryout(page);
  await turnWithSheet(SIDEWAYS);
  await expect(button(page, 'My station: Throwing')).toBeVisible();
  await score(page, 'Mina Okoro');
  await turnWithSheet(PHONE);
  await expect(button(page, 'My station: All events')).toBeVisible();
});

test('the search keeps its focus when a keyboard leaves the window wider than high', async ({
  page,
}) => {
  await openTryout(page);
  await field(page, 'Search athletes').tap();
  await page.setViewportSize({ width: PHONE.width, height: 340 });
  // The header has given way, so the app has seen the new height.
  await expect(shown(page, /^Open$/)).toHaveCount(0);
  await expect(field(page, 'Search athletes')).toBeFocused();
});

test('the list shows a bib that two wear, and rates a bib that nobody has', async ({ page }) => {
  await openTryout(page, {
    athletes: [
      { firstName: 'Tess', lastName: 'Lindqvist', bib: '7' },
      { firstName: 'Mina', lastName: 'Okoro', bib: '07' },
    ],
  });
  await expect(shown(page, 'share bib')).toBeVisible();
  await field(page, 'Search athletes').fill('61');
  await button(page, 'Add #61 as a new athlete').tap();
  await chip(page, 'Agility: 4').tap();
  await button(page, 'Back').tap();
  await tab(page, 'Results').tap();
  await expect(button(page, 'Walk-up')).toHaveAccessibleDescription(/^1st · Bib 61/);
  await button(await openSheet(page, 'Walk-up'), 'Name or match this walk-up').tap();
  await expect(field(page, 'First name')).toBeVisible();
});

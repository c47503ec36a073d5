import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { chooseFile, downloadFrom } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { chip, expectUp, next, openSheet, radio, tab } from './support/scoring';
import { button, field, shown } from './support/screens';

const DIVISIONS = { U8: 'Ash', U10: 'Birch', U12: 'Cedar' };
const CHILDREN = Object.entries(DIVISIONS).flatMap(([division, last]) =>
  Array.from({ length: 60 }, (_, at) => [`Kid${at + 1}`, last, `${at + 1}`, '2016', division]),
);
const fileOf = (rows) => ['First,Last,Bib,Birth year,Division', ...rows].join('\n');

async function showSummary(page: Page, leaguePath: string, rows: string[][]) {
  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Import CSV').tap();
  await chooseFile(page, fileOf(rows));
  await button(page, 'Continue').tap();
  return page.getByRole('group', { name: 'Summary' });
}

async function keyIn(page: Page, bib: string) {
  const sheet = await openSheet(page, 'Jump by bib');
  for (const digit of bib) await button(sheet, digit).tap();
  return sheet;
}

/** Each athlete's name, bib, age group and average. */
async function exported(page: Page, tryoutPath: string) {
  await page.goto(tryoutPath);
  await button(page, 'Export CSV').tap();
  await expect(radio(page, 'One row per rating')).toBeVisible();
  await expect(shown(page, /not up to date/)).toBeHidden();
  const [headings, ...rows] = (await downloadFrom(button(page, 'Export CSV'))).rows;
  const columns = ['First name', 'Last name', 'Bib', 'Age group', 'Average'];
  return rows.map((row) => columns.map((name) => row[headings.indexOf(name)]).join()).sort();
}

test('a whole day: shared bibs, a no-show, walk-ups, a corrected file and call-backs', async ({
  page,
  device,
}) => {
  test.setTimeout(300_000);
  const owner = await signUp();
  const league = await makeLeague(owner, { athletes: [], events: { Running: ['Agility'] } });
  const { leagueId, leaguePath, tryoutPath } = league;
  await signIn(page, owner);

  await test.step('three divisions share bibs 1 to 60', async () => {
    const summary = await showSummary(page, leaguePath, CHILDREN);
    await expect(summary).toHaveText('60New0Changed0Unchanged120Left out');
    await expect(shown(page, /Bibs repeat across age groups/)).toBeInViewport();
    await expectAccessible(page);
    await button(page, 'Add 120 with their bibs').tap();
    await button(page, 'Import').tap();
    await expect(shown(page, '180 athletes imported, 0 skipped')).toBeVisible();
  });

  const phones = [
    await device(await league.addCoach('Ana')),
    await device(await league.addCoach('Ben')),
  ];
  const [ana, ben] = phones;
  for (const phone of phones) {
    await phone.goto(tryoutPath);
    await button(phone, 'Check in').tap();
    await expect(shown(phone, /0 of 180 here/)).toBeVisible();
    await goOffline(phone);
  }

  await test.step('Next passes over a no-show', async () => {
    await field(ana, 'Search athletes').fill('2 u10');
    await button(await openSheet(ana, 'Bib or absence: Kid2 Birch'), 'Mark absent').tap();
    for (const phone of phones) {
      await button(phone, 'Back').tap();
      await tab(phone, 'Score').tap();
    }
    await button(await keyIn(ana, '2'), '#2 Kid2 Ash').tap();
    await chip(ana, 'Agility: 2').tap();
    await next(ana).tap();
    await expectUp(ana, 'Kid2 Cedar');
    await chip(ana, 'Agility: 3').tap();
  });

  await test.step('two offline coaches rate the same walk-up, and one rates another', async () => {
    for (const [phone, bib, division, value] of [
      [ana, '61', 'U10', 5],
      [ben, '61', 'U10', 4],
      [ben, '70', 'U8', 4],
    ] as const) {
      const sheet = await keyIn(phone, bib);
      await button(sheet, `Add #${bib} as a new athlete`).tap();
      await radio(phone, division).tap();
      await button(sheet, `Add #${bib}`).tap();
      await chip(phone, `Agility: ${value}`).tap();
    }
    await button(await keyIn(ben, '9'), '#9 Kid9 Birch').tap();
    await chip(ben, 'Agility: 1').tap();
    for (const phone of phones) await goOnline(phone);
    await expect.poll(league.ratings, { timeout: 45_000 }).toHaveLength(6);
  });

  await test.step('the owner names one walk-up and matches the other', async () => {
    const walkUp = (bib) => button(page, 'Walk-up').filter({ hasText: `#${bib}` });
    await expect(button(page, 'Walk-up')).toHaveCount(2);
    await expectAccessible(page);
    await walkUp(61).tap();
    await field(page, 'First name').fill('Noor');
    await field(page, 'Last name').fill('Haddad');
    await expectAccessible(page);
    await button(page, 'Save').tap();
    await walkUp(70).tap();
    const sheet = await openSheet(page, 'Match to the roster');
    await field(sheet, 'Search the roster').fill('ash, kid30');
    await button(sheet, 'Kid30 Ash').tap();
    await expect(shown(page, '#70 is Kid30 Ash')).toBeVisible();
  });

  const corrected = [...CHILDREN, ['Noor', 'Haddad', '61', '2016', 'U10']].map((row) =>
    row[1] === 'Cedar' ? row.with(2, `${100 + Number(row[2])}`) : row,
  );
  await test.step('a corrected file doubles nobody', async () => {
    const summary = await showSummary(page, leaguePath, corrected);
    await expect(summary).toHaveText('0New61Changed120Unchanged0Left out');
    await button(page, 'Import').tap();
    await expect(shown(page, '0 athletes imported, 61 changed, 0 skipped')).toBeVisible();
  });

  const averages = {
    'Kid2,Ash': 2,
    'Kid2,Cedar': 3,
    'Noor,Haddad': 4.5,
    'Kid30,Ash': 4,
    'Kid9,Birch': 1,
  };
  const results = corrected
    .map(([first, last, bib, , division]) => {
      const name = `${first},${last}`;
      return [name, name === 'Kid30,Ash' ? 70 : bib, division, averages[name]].join();
    })
    .sort();
  expect(await exported(page, tryoutPath)).toEqual(results);

  await test.step('call-backs take the best of each division', async () => {
    await league.setStatus('closed');
    const { id } = await owner.call('POST', '/tryouts', {
      leagueId,
      name: 'Day two',
      date: '2027-03-21',
    });
    await page.goto(`${leaguePath}/tryouts/${id}`);
    await button(page, 'Choose who is in').tap();
    await tab(page, 'Call-backs').tap();
    await field(page, 'Top of each age group').fill('1');
    await expect(shown(page, /3 of 181 chosen/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Save').tap();
    await expect(shown(page, '3 athletes on the list')).toBeVisible();
    expect(await exported(page, `${leaguePath}/tryouts/${id}`)).toEqual([
      'Kid2,Cedar,102,U12,',
      'Kid30,Ash,30,U8,',
      'Noor,Haddad,61,U10,',
    ]);
  });

  await test.step('next season leaves the closed tryout alone, but a corrected name reaches it', async () => {
    const older = [...corrected, ['Ivy', 'Marsh']].map(([first, last], at) => [
      first,
      last,
      `${500 + at}`,
      '2016',
      'U14',
    ]);
    await showSummary(page, leaguePath, older);
    await button(page, 'Import').tap();
    await expect(shown(page, '1 athlete imported, 181 changed, 0 skipped')).toBeVisible();
    await field(page, 'Search athletes').fill('haddad');
    await button(page, 'Noor Haddad').tap();
    await field(page, 'First name').fill('Nour');
    await button(page, 'Save').tap();
    await expect(button(page, 'Nour Haddad')).toContainText('U14');
    expect(await exported(page, tryoutPath)).toEqual(
      results.map((row) => row.replace('Noor', 'Nour')),
    );
  });
});

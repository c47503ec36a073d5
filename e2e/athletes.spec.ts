import { expect } from '@playwright/test';
import { ATHLETES } from '@/tests/support/sampleLeague';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { signIn, signUp, test } from './support/people';
import { openSheet } from './support/scoring';
import { button, field } from './support/screens';

async function openAthletes(page, plan = {}) {
  const owner = await signUp();
  const league = await makeLeague(owner, plan);
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Athletes').tap();
  return { owner, league };
}

test('search finds athletes by name, bib or age group', async ({ page }) => {
  await openAthletes(page);
  const rows = page.getByRole('button', { name: /Okoro|Peña|Lindqvist/ });
  await expect(rows).toHaveCount(3);
  await expectAccessible(page);

  for (const [query, found] of [
    ['pena', [/José Peña/]],
    ['15', [/Tess Lindqvist/]],
    ['u10', [/Tess Lindqvist/, /Mina Okoro/]],
  ] as const) {
    await field(page, 'Search athletes').fill(query);
    await expect(rows).toHaveText(found);
  }
  await field(page, 'Search athletes').fill('nobody');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('the owner adds several athletes in a row, and is warned of a duplicate', async ({ page }) => {
  await openAthletes(page, { athletes: [] });
  await expect(page.getByText('No athletes yet')).toBeVisible();
  await button(page, 'Add athlete').tap();
  await field(page, 'Birth year').fill('16');
  await button(page, 'Save').tap();
  await expect(page.getByText('First name is required.')).toBeVisible();
  await expect(page.getByText('Birth year must be between 1990 and this year.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Add another after this one' }).tap();
  await field(page, 'Birth year').clear();
  await field(page, 'First name').focus();
  for (const text of ['Ada', 'Finch', '007', '2016', 'U10']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('Ada Finch added')).toBeVisible();
  await expect(field(page, 'First name')).toBeFocused();
  await expect(field(page, 'First name')).toHaveValue('');
  await expect(field(page, 'Age group')).toHaveValue('U10');

  await page.getByRole('checkbox', { name: 'Add another after this one' }).tap();
  await field(page, 'First name').fill('Bo');
  await field(page, 'Last name').fill('Marsh');
  await field(page, 'Bib').fill('007');
  await button(page, 'Save').tap();
  await expect(page.getByText('Bib 007 already belongs to Ada Finch')).toBeVisible();
  await button(page, 'Keep editing').tap();
  await field(page, 'Age group').fill('U12');
  await button(page, 'Save').tap();

  await expect(button(page, 'Bo Marsh')).toContainText(/007.*U12/);
  await expect(button(page, 'Ada Finch')).toContainText('007');
  await expect(page.getByText('Spring U10 · 2 athletes')).toBeVisible();
});

test('an edit asks before it is dropped, and spares another device’s edit', async ({ page }) => {
  const { owner, league } = await openAthletes(page);
  await button(page, 'Mina Okoro').tap();
  await field(page, 'Bib').fill('70');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await owner.call('PATCH', `/athletes/${league.athletes[0].id}`, { ageGroup: 'U11' });
  await button(page, 'Save').tap();
  await expect(button(page, 'Mina Okoro')).toContainText(/70.*U11/);
});

test('deleting an athlete shows the live count of their ratings', async ({ page }) => {
  const { owner, league } = await openAthletes(page);
  const coach = await league.addCoach();
  const [mina, jose] = league.athletes;
  await league.rate(owner, mina.id, 'Agility', 3);
  await league.rate(coach, jose.id, 'Agility', 2);

  await button(page, 'Mina Okoro').tap();
  await button(page, 'Delete athlete').tap();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('with 1 rating ');
  await league.rate(coach, mina.id, 'Agility', 5);
  await expect(dialog).toContainText('with 2 ratings');
  await expect(dialog).toContainText('Sample Coach');
  await expectAccessible(page);
  await button(dialog, 'Delete').tap();

  await expect(button(page, 'José Peña')).toBeVisible();
  await expect(button(page, 'Mina Okoro')).toBeHidden();
  await expect.poll(league.ratings).toMatchObject([{ athleteId: jose.id }]);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Mina Okoro')).toBeVisible();
  await expect.poll(league.ratings).toHaveLength(3);
});

test('a coach reads athletes and their notes, and can change nothing', async ({ page }) => {
  const athletes = [{ firstName: 'Mina', lastName: 'Okoro', notes: 'Left-handed' }];
  const league = await makeLeague(await signUp(), { athletes });
  await signIn(page, await league.addCoach());
  await page.goto(`${league.leaguePath}/athletes`);
  await expect(page.getByText('Left-handed')).toBeVisible();
  await expect(page.getByRole('button', { name: /Mina|Add athlete|Import CSV/ })).toHaveCount(0);
  await expectAccessible(page);
});

test('doubles are pointed out and merged, and a merge is undone later', async ({ page }) => {
  const { owner, league } = await openAthletes(page, { athletes: [...ATHLETES, ...ATHLETES] });
  await league.rate(owner, league.athletes[0].id, 'Agility', 2);
  await league.rate(owner, league.athletes[3].id, 'Agility', 5);
  const values = async () => (await league.ratings()).map(({ value }) => value).sort();

  await expect(page.getByText('3 likely doubles')).toBeVisible();
  await button(page, 'Tess Lindqvist').first().tap();
  const picker = await openSheet(page, 'Merge into another athlete');
  await expect(button(picker, 'Tess Lindqvist')).toContainText('Likely');
  await page.goto(`${league.leaguePath}/athletes`);
  const sheet = await openSheet(page, 'Review');
  await expectAccessible(page);
  await button(sheet, 'Different children: José Peña').tap();
  await button(sheet, 'Merge 2 identical pairs').tap();
  await expect(page.getByText('A coach rated the same skill for both 1 time.')).toBeVisible();
  await button(page, 'Merge').tap();
  await expect(page.getByText('Spring U10 · 4 athletes')).toBeVisible();
  await expect.poll(values).toEqual([5]);

  await page.reload();
  await expect(button(page, 'José Peña')).toHaveCount(2);
  await expect(page.getByText(/likely double/)).toBeHidden();
  await button(page, 'Mina Okoro').tap();
  await expect(button(page, 'Separate Mina Okoro')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Separate Mina Okoro').tap();
  await expect.poll(values).toEqual([2, 5]);

  const merging = await openSheet(page, 'Merge into another athlete');
  await expect(button(merging, 'Mina Okoro')).not.toContainText('Likely');
  await expectAccessible(page);
  await button(merging, 'Mina Okoro').tap();
  await button(page, 'Merge').tap();
  await expect.poll(values).toEqual([5]);
});

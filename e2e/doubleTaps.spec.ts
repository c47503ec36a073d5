import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { doubleTap, settled } from '@/scripts/lib/finger';
import { pullThrough, pullWhole } from '@/scripts/lib/pullWhole';
import { ATHLETES } from '@/tests/support/sampleLeague';
import { chooseFile } from './support/files';
import { makeLeague, type LeaguePlan } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { chip, expectUp, next, radio, tab } from './support/scoring';
import { button, field, shown } from './support/screens';

/** From touch to touch, and how long the second finger rests. Successive controls take turns. */
const TIMINGS = [
  [80, 40],
  [250, 40],
  [160, 400],
];

const EVENTS = {
  Running: [
    {
      name: 'Agility',
      guidance: 'Stays low, and turns off either foot. '.repeat(6),
      rubric: [{ from: 1, to: 5, text: 'Keeps their balance' }],
    },
    'Stamina',
    { name: 'Sprint', kind: 'measure', measure: { unit: 's', attempts: 1, lowIsBest: true } },
  ],
  Throwing: ['Accuracy', 'Distance'],
};

type Control = string | RegExp | Locator;

/** An owner on League detail, with a coach, and with a 5 for Mina's Agility. */
async function startTour(page: Page, plan?: LeaguePlan) {
  const owner = await signUp();
  const league = await makeLeague(owner, { events: EVENTS, ...plan });
  await league.addCoach();
  if (!plan?.status) await league.rate(owner, league.athletes[0].id, 'Agility', 5);
  await page.addInitScript(() => {
    const pressed: string[] = [];
    Object.assign(window, { pressed });
    addEventListener(
      'click',
      ({ target }) => {
        const element = target as HTMLElement;
        if (element.dataset.testid !== 'touch-cover')
          pressed.push(element.closest('[aria-label]')?.ariaLabel ?? 'the background');
      },
      true,
    );
  });
  await signIn(page, owner);

  const takePressed = () => page.evaluate<string[]>('pressed.splice(0)');
  const place = async () => [page.url(), await page.getByRole('heading').allTextContents()];
  const onServer = async () => (await pullWhole(pullThrough(owner.call), league.leagueId)).rows;
  let saved = await onServer();
  let turn = 0;

  async function tapTwice(control: Control) {
    await settled(page);
    const dialog = page.getByRole('dialog').last();
    const isName = typeof control === 'string' || control instanceof RegExp;
    const target = isName
      ? button((await dialog.count()) ? dialog : page, control).first()
      : control;
    await expect(target).toBeVisible();
    // This line shrinks once the app is stored, and what is under it moves up.
    await expect(shown(page, /^Not ready for offline/)).toBeHidden();
    const before = await place();
    await takePressed();
    const [apartMs, restMs] = TIMINGS[turn++ % TIMINGS.length];
    await doubleTap(target, apartMs, restMs);
    await expect.poll(place, `${control} opens or closes something`).not.toEqual(before);
    await settled(page);
    const pressed = [...new Set(await takePressed())];
    expect(pressed, `no tap lands on anything but ${control}`).toHaveLength(1);
  }

  const tour = {
    ...league,
    owner,
    values: async () => (await league.ratings()).map(({ value }) => value).sort(),
    /** Double-taps each control in turn. None may change the league on the server. */
    async walk(...controls: Control[]) {
      for (const control of controls) {
        await tapTwice(control);
        expect(await onServer(), `${control} saves nothing`).toEqual(saved);
      }
    },
    /** Waits for something that is meant to change the league. */
    async changing(act: () => Promise<unknown>) {
      await act();
      await expect.poll(onServer).not.toEqual(saved);
      saved = await onServer();
    },
    count: async (kind: string) => (await onServer()).filter((row) => row.kind === kind).length,
    save: (control: Control) => tour.changing(() => tapTwice(control)),
  };
  await tour.walk('Spring U10');
  return tour;
}

test.describe('the second half of a double tap does nothing', () => {
  test.slow();

  test('on leagues, coaches and the account', async ({ page }) => {
    const { walk, save, owner } = await startTour(page);
    await walk('Delete', 'Cancel', 'Edit');
    await field(page, 'Name').fill('Fall');
    await walk('Back', 'Keep editing');
    await save('Save');
    await walk('Coaches', 'Remove Sample Coach', 'Cancel');
    await button(page, 'Generate code').tap();
    await walk(/^(Revoke|Withdraw) /, 'Cancel', 'Back', 'Back');
    await walk('Join with code', 'Back', 'Create league');
    await field(page, 'Name').fill('Winter');
    await walk('Save');
    await expect.poll(async () => (await owner.call('GET', '/leagues')).leagues).toHaveLength(2);

    await walk(tab(page, 'Score'), 'Day one', tab(page, 'Leagues'), tab(page, 'Account'));
    await walk('Edit name', 'Cancel', 'Delete account', 'Cancel', 'Sign out');
    await walk('Create account', 'Back', 'Forgot password', 'Back');
    await field(page, 'Email').fill(owner.email);
    await field(page, 'Password').fill(PASSWORD);
    await walk('Sign in');
  });

  test('on athletes, the import and Recently deleted', async ({ page }) => {
    const twin = { ...ATHLETES[2], bib: '16' };
    const { walk, save, values, count } = await startTour(page, { athletes: [...ATHLETES, twin] });
    await walk('Athletes', 'Review', 'Close', 'Add athlete');
    await field(page, 'First name').fill('Ada');
    await field(page, 'Last name').fill('Brandt');
    await field(page, 'Bib').fill('7');
    await field(page, 'Age group').fill('U10');
    await walk('Save', /^(Cancel|Keep editing|Go back)$/);
    await field(page, 'Bib').fill('30');
    await save('Save');

    await walk('Import CSV');
    await chooseFile(page, 'First name,Last name,Bib\nNoor,Haddad,40\n');
    await walk(/^Header: /, 'Close', /^First name: /, 'Close', 'Continue');
    await save('Import');
    await walk('Undo import', 'Cancel');
    expect(await count('athlete')).toBe(6);

    await walk(/Mina Okoro/, 'Merge into another athlete', 'Close', 'Delete athlete');
    await save('Delete');
    await walk('Back', 'Recently deleted', 'Erase now: Mina Okoro', 'Cancel');
    await save('Restore Mina Okoro');
    expect(await values()).toEqual([5]);
  });

  test('in the editor', async ({ page }) => {
    const { walk, save, values } = await startTour(page);
    await walk('New tryout', page.getByRole('radio', { name: /^Paste/ }), 'Close');
    await field(page, 'Max').fill('7');
    await walk(radio(page, 'Earlier tryout'), 'Day one', 'Cancel', 'Close', 'Back', 'Discard');

    await walk('Day one', 'Edit tryout', 'Paste a form', 'Close', 'Delete tryout', 'Cancel');
    await walk('Options for event Running', 'Delete event', 'Cancel');
    await page.reload();
    await button(page, 'Running').tap();
    await walk('Options for Agility', /^All steps/, 'Close', 'Delete skill', 'Cancel');
    await page.reload();
    await field(page, 'Max').fill('3');
    await walk('Save');
    expect(await values()).toEqual([5]);
    await save('Change scale');
    expect(await values()).toEqual([]);
  });

  test('on a tryout, its check-in and its results', async ({ page }) => {
    const sameBib = { firstName: 'Ada', lastName: 'Brandt', bib: '15', ageGroup: 'U10' };
    const { walk, save } = await startTour(page, { athletes: [...ATHLETES, sameBib] });
    await walk('Day one', 'Export CSV', 'Back', /^My station/, 'Done', 'Choose who is in', 'Back');
    await walk('Fix bibs', 'Back', 'Check in', /^Bib or absence/, 'Close', 'Back');
    await walk('Close tryout', 'Cancel', 'Close tryout');
    await save('Close tryout');
    await walk('Coaches', 'Close', 'Sort and filter', 'Close', 'Mina Okoro', 'Open my ratings');
  });

  test('in scoring', async ({ page }) => {
    const noBib = { firstName: 'Ada', lastName: 'Brandt' };
    const { walk, save, values, leaguePath } = await startTour(page, {
      athletes: [...ATHLETES, noBib],
    });
    await walk('Day one', 'José Peña', 'Back', 'Mina Okoro', /^My station/, 'Done');
    await walk('What to look for in Agility', 'Close', 'All steps of Agility', 'Close');
    await walk(/^Sprint: /, 'Close', 'Wrong athlete? Move my ratings');
    await field(page, 'Bib or name').fill('Jos');
    await walk(/José Peña/, 'Cancel');
    await walk('Jump by bib', /^Number 1 athlete/, 'Cancel');
    await field(page, 'Bib or name').fill('Tes');
    await walk(/Tess Lindqvist/, 'Jump by bib');
    await doubleTap(button(page, '9'), 80);
    await walk('Add #99 as a new athlete');
    await radio(page, 'U10').tap();
    await save('Add #99');
    await walk(
      tab(page, 'By skill'),
      /^Change skill/,
      page.getByRole('dialog').getByText('Stamina'),
    );
    await page.goto(`${leaguePath}/athletes`);
    await walk(/Walk-up/, 'Match to the roster', 'Close');
    expect(await values()).toEqual([5]);
  });

  test('from empty screens, and on joining', async ({ page }) => {
    const { walk, changing, owner, tryoutId } = await startTour(page, {
      athletes: [],
      events: {},
      status: 'draft',
    });
    await walk('Day one', tab(page, 'Score'), 'Add skills', 'Back');
    await changing(async () => {
      const event = await owner.call('POST', '/events', { tryoutId, name: 'Running' });
      await owner.call('POST', '/skills', { eventId: event.id, name: 'Agility' });
    });
    await walk('Add athletes');
    await changing(() => owner.call('DELETE', `/tryouts/${tryoutId}`));
    await walk(tab(page, 'Score'), 'Go to leagues', 'Join with code');

    const host = await signUp();
    const { leagueId } = await makeLeague(host, { name: 'Fall U12' });
    const { code } = await host.call('POST', `/leagues/${leagueId}/invites`);
    await page.getByRole('textbox').fill(code);
    await expect(page.getByText('Fall U12')).toBeVisible();
    await walk('Join');
    await expect(page).toHaveURL(`/app/leagues/${leagueId}`);
  });

  test('on the way to Not saved', async ({ page }) => {
    const { walk, changing, setStatus } = await startTour(page);
    await goOffline(page);
    await changing(() => setStatus('closed'));
    await walk(tab(page, 'Account'), tab(page, 'Leagues'), 'Day one', 'Mina Okoro');
    await chip(page, 'Stamina: 3').tap();
    await walk(tab(page, 'Account'), 'Sign out', 'Cancel');
    await changing(() => goOnline(page));
    await walk('Not saved', 'Back', tab(page, 'Score'));
    await chip(page, 'Stamina: 3').tap();
    const toast = (await page.getByTestId('toast').boundingBox())!;
    const review = (await button(page, 'Review').boundingBox())!;
    expect(review.y + review.height, 'the toast leaves Review clear').toBeLessThanOrEqual(toast.y);
    await walk('Review', 'Discard', 'Cancel');
  });
});

test('quick taps on chips and the keypad all count, but Next passes over nobody', async ({
  page,
}) => {
  const { walk, values } = await startTour(page);
  await walk('Day one', 'Mina Okoro');
  await doubleTap(chip(page, 'Agility: 3'), 80);
  await expect.poll(values, 'one tap replaces the 5, and the other clears it').toEqual([]);
  await doubleTap(next(page), 80);
  await settled(page);
  await expectUp(page, 'José Peña');
  await button(page, /^Sprint: /).tap();
  await doubleTap(button(page, '4'), 80);
  await expect.poll(values).toEqual([44]);
});

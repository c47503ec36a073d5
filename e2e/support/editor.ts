import { expect, type Locator, type Page } from '@playwright/test';
import { LeagueState } from '@/core/league/state';
import { setupOf, tryoutsOf } from '@/core/reading/setup';
import { pullRow, rowsAtRest } from '@/scripts/lib/finger';
import { pullThrough, pullWhole } from '@/scripts/lib/pullWhole';
import { makeLeague, type LeaguePlan } from './league';
import { signIn, signUp, type Person } from './people';
import { button, field, shown } from './screens';

type Scope = Pick<Page, 'getByRole'>;

/** An event's card or a skill's row. */
export const row = (scope: Scope, name: string) => scope.getByRole('group', { name, exact: true });
export const option = (scope: Scope, name: string) =>
  scope.getByRole('radio', { name, exact: true });
export const dialog = (page: Page, name: string) => page.getByRole('dialog', { name });
export const previewChips = (scope: Scope) => row(scope, 'Preview').getByRole('checkbox');

/** The tryouts as the server holds them. */
export async function savedSetups(owner: Person, leagueId: string) {
  const state = new LeagueState(leagueId);
  const { rows } = await pullWhole(pullThrough(owner.call), leagueId);
  for (const pulled of rows) state.put(pulled);
  return tryoutsOf(state).map((tryout) => setupOf(state, tryout));
}

interface EditorPlan extends LeaguePlan {
  isNew?: boolean;
  /** By skill, the owner's rating of each athlete in turn. */
  rated?: Record<string, number[]>;
}

/** Signs in as the owner of a new league, and opens the editor on its tryout or on a new one. */
export async function openEditor(page: Page, plan: EditorPlan = {}) {
  const owner = await signUp();
  const league = await makeLeague(owner, plan);
  for (const [skill, given] of Object.entries(plan.rated ?? {})) {
    for (const [at, value] of given.entries()) {
      await league.rate(owner, league.athletes[at].id, skill, value);
    }
  }
  await signIn(page, owner, plan.isNew ? league.leaguePath : league.tryoutPath);
  await button(page, plan.isNew ? 'New tryout' : 'Edit tryout').tap();
  await expect(button(page, 'Save')).toBeVisible();

  const saved = async () =>
    (await savedSetups(owner, league.leagueId)).find(
      ({ tryout }) => (tryout.id === league.tryoutId) === !plan.isNew,
    );
  /** Each saved event as "Name: skill, skill". */
  const outline = async () =>
    (await saved())?.events.map(
      ({ name, skills }) => `${name}: ${skills.map((skill) => skill.name).join(', ')}`,
    );
  const values = async () =>
    (await league.ratings()).map(({ value }) => value).sort((a, b) => a - b);
  /** Makes a later commit and waits for it, so that the page has pulled all that came before. */
  async function pulled() {
    await owner.call('PATCH', `/leagues/${league.leagueId}`, { name: 'Pulled' });
    await expect(shown(page, 'Pulled').first()).toBeVisible();
  }
  return { ...league, owner, saved, outline, values, pulled };
}

/** Saves, and waits for the Tryout screen. */
export async function save(page: Page) {
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit tryout')).toBeVisible();
}

export async function unfold(page: Page, event: string) {
  await rowsAtRest(page);
  await button(page, event).tap();
  await expect(field(row(page, event), 'New skill')).toBeVisible();
  await rowsAtRest(page);
}

/** Presses a button in the sheet of a skill, or of an event given as "event Name". */
export async function choose(page: Page, subject: string, action: string) {
  await button(page, `Options for ${subject}`).tap();
  await button(page, action).tap();
}

/** Drags a row by its handle to the place of one above it. */
export async function dragUp(moved: Locator, target: Locator) {
  // The editor scrolls by itself once it has laid its rows out.
  await rowsAtRest(moved.page());
  await moved.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  // Playwright waits here until nothing covers the row.
  await moved.tap({ trial: true });
  const [from, to] = [(await moved.boundingBox())!, (await target.boundingBox())!];
  const letGo = await pullRow(moved, to.y - from.y - 12);
  await letGo();
  await expect
    .poll(async () => (await moved.boundingBox())!.y < (await target.boundingBox())!.y)
    .toBe(true);
}

/** Pastes from the browser's own clipboard, which treats line breaks as a user's paste would. */
export async function paste(input: Locator, text: string) {
  const page = input.page();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await input.press('ControlOrMeta+V');
}

/** Opens the sheet of a skill, or of an event given as "event Name", and closes it after `work`. */
export async function inSheet(
  page: Page,
  subject: string,
  work: (sheet: Locator) => Promise<unknown>,
) {
  await rowsAtRest(page);
  await button(page, `Options for ${subject}`).tap();
  await work(page.getByRole('dialog'));
  await button(page, subject.startsWith('event ') ? 'Close' : 'Done').tap();
}

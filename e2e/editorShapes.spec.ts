import { expect, type Page } from '@playwright/test';
import { inSheet, openEditor, option, paste, row, save, unfold } from './support/editor';
import { chooseFile, downloadFrom } from './support/files';
import { goOffline, goOnline, test } from './support/people';
import { chip, score } from './support/scoring';
import { button, field, shown } from './support/screens';

// Forms as leagues publish them. Each is set up offline, scored offline by two coaches, and exported.

test.describe.configure({ timeout: 240_000 });

/** A chip, or a measure's attempts as they are typed. */
type Given = number | string | string[] | undefined;
/** By "Event: Skill": what the two coaches give, and the cell that the export must hold. */
type Lines = Record<string, [Given, Given, string]>;

async function start(page: Page) {
  const league = await openEditor(page, { isNew: true });
  await goOffline(page);
  return league;
}

async function typeEvents(page: Page, events: Record<string, string[]>) {
  for (const [index, [name, skills]] of Object.entries(events).entries()) {
    if (index > 0) {
      await button(page, 'Add event').tap();
      await expect(field(row(page, 'Unnamed event'), 'Event name')).toBeFocused();
    }
    await field(page, 'Event name').fill(name);
    await field(page, 'New skill').fill(`${skills.join('\n')}\n`);
  }
}

async function give(page: Page, skill: string, given: Given) {
  if (!Array.isArray(given)) return given === undefined || chip(page, `${skill}: ${given}`).tap();
  const pad = page.getByRole('dialog');
  for (const [attempt, text] of given.entries()) {
    await button(
      attempt ? pad : page,
      new RegExp(`^${skill}(, attempt ${attempt + 1})?: empty`),
    ).tap();
    await field(pad, skill).fill(text);
  }
  await button(pad, 'Done').tap();
}

/** Saves and opens the form. Both coaches score Mina, and her exported row must be as worked out. */
async function runTryout({ page, device }, league, lines: Lines, scores: Record<string, string>) {
  await save(page);
  await button(page, 'Open tryout').tap();
  await goOnline(page);
  await expect.poll(async () => (await league.saved())?.tryout.status).toBe('open');
  const { id } = (await league.saved()).tryout;
  const path = `${league.leaguePath}/tryouts/${id}`;
  const coach: Page = await device(await league.addCoach());
  await coach.goto(path);

  for (const [nth, phone] of [page, coach].entries()) {
    await score(phone, 'Mina Okoro');
    await goOffline(phone);
    for (const [column, line] of Object.entries(lines))
      await give(phone, column.split(': ')[1], line[nth]);
  }
  const onServer = async () => (await league.owner.call('GET', `/tryouts/${id}/ratings`)).ratings;
  expect(await onServer()).toEqual([]);
  await Promise.all([page, coach].map(goOnline));
  const given = Object.values(lines).flatMap((line) => line.slice(0, 2));
  await expect.poll(onServer).toHaveLength(given.filter((one) => one !== undefined).length);

  // A later commit shows that the owner's device has pulled the coach's ratings.
  await league.owner.call('PATCH', `/tryouts/${id}`, { name: 'Pulled' });
  await page.goto(path);
  await expect(shown(page, 'Pulled').first()).toBeVisible();
  const listed = await button(page, 'Mina Okoro').textContent();
  await page.goto(`${path}/export`);
  await expect(shown(page, 'Pulled').first()).toBeVisible();
  const [headings, mina] = (await downloadFrom(button(page, 'Export CSV'))).rows;
  expect(headings.map((name, at) => [name, mina[at]]).slice(6)).toEqual([
    ...Object.entries(lines).map(([column, line]) => [column, line[2]]),
    ...Object.entries(scores),
  ]);
  return listed;
}

test('five skills with a word for each step, and fly balls, “can pitch” and goalkeeping', async ({
  page,
  device,
}) => {
  const league = await start(page);
  await typeEvents(page, {
    Skills: ['Hitting', 'Fielding', 'Throwing', 'Running', 'Hustle'],
    Goalkeeping: ['Saves'],
    Extras: ['Fly balls', 'Can pitch'],
  });
  await inSheet(page, 'Fly balls', (sheet) => option(sheet, 'Out of N').tap());
  await inSheet(page, 'Can pitch', (sheet) => option(sheet, 'Yes or no').tap());
  await inSheet(page, 'event Goalkeeping', (sheet) => chip(sheet, 'Optional').tap());
  await button(page, 'Words for each step').tap();
  for (const [at, word] of ['Weak', 'Fair', 'Good', 'Strong', 'Outstanding'].entries()) {
    await field(page, `Words for ${at + 1}`).fill(word);
  }
  await expect(chip(page, 'Preview: 4')).toContainText('Strong');

  const lines: Lines = {
    'Skills: Hitting': [4, 5, '4.5'],
    'Skills: Fielding': [3, 3, '3'],
    'Skills: Throwing': [5, 4, '4.5'],
    'Skills: Running': [2, 2, '2'],
    'Skills: Hustle': [4, 5, '4.5'],
    'Goalkeeping: Saves': [undefined, undefined, ''],
    'Extras: Fly balls': [4, 3, '3.5'],
    'Extras: Can pitch': ['Yes', 'No', '0.5'],
  };
  // 3.5 of 5 counts as 3.8, and half a Yes as 3: (18.5 + 3.8 + 3) / 7.
  expect(await runTryout({ page, device }, league, lines, { Average: '3.61' })).toContain('7 of 7');
});

test('19 ratings, two running times, and how they throw and bat', async ({ page, device }) => {
  const league = await start(page);
  const drills = Array.from({ length: 19 }, (_, at) => `Drill ${at + 1}`);
  await typeEvents(page, {
    Drills: drills,
    Running: ['To first', 'Lap'],
    Hands: ['Throws', 'Bats'],
  });
  await inSheet(page, 'Throws', async (sheet) => {
    await option(sheet, 'Choice').tap();
    await field(sheet, 'Choice 1').pressSequentially('L\nR\nBoth');
    await button(sheet, 'Score all of Hands this way').tap();
  });
  await unfold(page, 'Running');
  await field(page, 'Weight of To first').fill('2');
  await inSheet(page, 'Lap', (sheet) => option(sheet, 'Time').tap());
  await inSheet(page, 'To first', async (sheet) => {
    await option(sheet, 'Time').tap();
    await option(sheet, '2').tap();
    await option(sheet, 'Worst to best').tap();
    await field(sheet, 'Worst').fill('6');
    await field(sheet, 'Best').fill('4');
  });

  const lines: Lines = {
    ...Object.fromEntries(drills.map((name) => [`Drills: ${name}`, [3, 4, '3.5']])),
    'Running: To first': [['5.1', '4.5'], ['4,7'], '4.6'],
    'Running: Lap': [['1:05.3'], undefined, '65.3'],
    'Hands: Throws': ['R', 'R', 'R'],
    'Hands: Bats': [undefined, 'Both', 'Both'],
  };
  // 4.6 s between 6 and 4 counts as 3.8, and the only lap as 3: (19 × 3.5 + 2 × 3.8 + 3) / 22.
  await runTryout({ page, device }, league, lines, { Average: '3.5' });
});

test('a three-level outline of 23 lines, on which 1 is best', async ({ page, device }) => {
  const outline = {
    Skating: {
      Forward: ['Stride', 'Crossovers', 'Starts', 'Stops'],
      Backward: ['Stride', 'Crossovers', 'Pivots'],
    },
    'Puck skills': {
      Passing: ['Forehand', 'Backhand', 'Receiving'],
      Shooting: ['Wrist', 'Backhand', 'Slap'],
      Handling: ['Head up', 'In traffic', 'At speed'],
    },
  };
  const text: string[] = [];
  const lines: Lines = {};
  for (const [event, groups] of Object.entries(outline)) {
    text.push(event);
    for (const [group, skills] of Object.entries(groups)) {
      text.push(`  ${group}`, ...skills.map((skill) => `    ${skill}`));
      for (const skill of skills) lines[`${event}: ${group} – ${skill}`] = [1, 2, '1.5'];
    }
  }
  expect(text).toHaveLength(23);
  lines['Puck skills: Shooting – Backhand'] = [4, 4, '4'];
  lines['Puck skills: Shooting – Slap'] = [5, 5, '5'];

  const league = await start(page);
  await option(page, 'Paste a form').tap();
  await paste(field(page, 'Your form'), text.join('\n'));
  await button(page, 'Review').tap();
  await button(page, 'Use this form').tap();
  await chip(page, 'Lowest is best').tap();
  await unfold(page, 'Puck skills');
  await inSheet(page, 'Shooting – Slap', (sheet) => option(sheet, 'Out of N').tap());
  // Five slap shots of five is the best, and so counts as 1: (14 × 1.5 + 4 + 1) / 16 = 1.625.
  await runTryout({ page, device }, league, lines, { Average: '1.63' });
});

test('1–10 in bands, 1–4 with long rubrics, 1–25 and a timed dash, with a total out of 96', async ({
  page,
  device,
}) => {
  const league = await start(page);
  const level = (skill: string, step: number) =>
    `${skill} at ${step}: ${'what a coach sees, '.repeat(7)}in full`;
  await typeEvents(page, {
    Fielding: ['Grounders', 'Flies'],
    Throwing: ['Arm', 'Accuracy'],
    Other: ['Swing', 'Hustle', 'Dash'],
  });
  await field(page, 'Weight of Hustle').fill('3');
  await inSheet(page, 'Dash', async (sheet) => {
    await option(sheet, 'Time').tap();
    await option(sheet, 'Not counted').tap();
  });
  await inSheet(page, 'Swing', async (sheet) => {
    await option(sheet, 'Own scale').tap();
    await field(sheet, 'Max').fill('25');
    await button(sheet, 'Score 1–25 as a measure').tap();
  });
  await unfold(page, 'Fielding');
  for (const skill of ['Grounders', 'Flies']) await field(page, `Weight of ${skill}`).fill('2');
  await inSheet(page, 'Grounders', async (sheet) => {
    await option(sheet, 'Own scale').tap();
    await option(sheet, '1–10').tap();
    await button(sheet, /^Rubric/).tap();
    for (const step of [2, 3, 10]) await button(sheet, `Join with ${step}`).tap();
    await field(sheet, 'Rubric for 1–3').fill('Shies away');
    await field(sheet, 'Rubric for 9–10').fill('Makes every play');
    await button(sheet, 'Score all of Fielding this way').tap();
  });
  await unfold(page, 'Throwing');
  for (const skill of ['Arm', 'Accuracy']) {
    await field(page, `Weight of ${skill}`).fill('2');
    await inSheet(page, skill, async (sheet) => {
      await option(sheet, 'Own scale').tap();
      await option(sheet, '1–4').tap();
      await button(sheet, /^Rubric/).tap();
      for (const step of [1, 2, 3, 4])
        await field(sheet, `Rubric for ${step}`).fill(level(skill, step));
    });
  }
  await chip(page, 'Points sheet').tap();
  await expect(shown(page, '7 skills · 96 points')).toBeVisible();

  const lines: Lines = {
    'Fielding: Grounders': [9, 7, '8'],
    'Fielding: Flies': [6, 6, '6'],
    'Throwing: Arm': [4, 3, '3.5'],
    'Throwing: Accuracy': [2, 2, '2'],
    'Other: Swing': [['19'], ['21'], '20'],
    'Other: Hustle': [5, 4, '4.5'],
    'Other: Dash': [['4.5'], undefined, '4.5'],
  };
  // Total: 2 × (8 + 6 + 3.5 + 2) + 20 + 3 × 4.5.
  // Average: (2 × (37/9 + 29/9 + 13/3 + 7/3) + 25/6 + 3 × 4.5) / 12.
  await runTryout({ page, device }, league, lines, { Average: '3.81', Total: '72.5' });
  const [, flies, arm] = (await league.saved())!.skills;
  expect(flies.rubric).toEqual([
    { from: 1, to: 3, text: 'Shies away' },
    { from: 9, to: 10, text: 'Makes every play' },
  ]);
  expect(arm.rubric[2].text).toBe(level('Arm', 3));
});

test('A, B, C beside Developing, Meets, Exceeds', async ({ page, device }) => {
  const league = await start(page);
  await typeEvents(page, { Game: ['Vision'], Attitude: ['Effort'] });
  await field(page, 'Share of the average, in percent').fill('20');
  await option(page, 'A, B, C').tap();
  await inSheet(page, 'Effort', async (sheet) => {
    await option(sheet, 'Own scale').tap();
    await option(sheet, 'Developing, Meets, Exceeds').tap();
  });
  const lines: Lines = {
    'Game: Vision': ['A', 'B', '2.5'],
    'Attitude: Effort': ['Developing', 'Meets', '1.5'],
  };
  // 80% of 2.5 and 20% of 1.5.
  await runTryout({ page, device }, league, lines, { Average: '2.3' });
});

test('a points sheet of 100, from a file', async ({ page, device }) => {
  const league = await start(page);
  await option(page, 'Paste a form').tap();
  await chooseFile(
    page,
    'Jumps\n- Toe touch (10)\n- Pike (10)\n- Hurdler (10)\nRoutine\n- Chant (5)\n- Dance (20)\n- Tumbling (45)\nTotal (100 points)',
  );
  await button(page, 'Use this form').tap();
  await expect(shown(page, '6 skills · 100 points')).toBeVisible();
  const lines: Lines = {
    'Jumps: Toe touch': [9, 9, '9'],
    'Jumps: Pike': [7, 9, '8'],
    'Jumps: Hurdler': [10, 10, '10'],
    'Routine: Chant': [3, 5, '4'],
    'Routine: Dance': [15, 17, '16'],
    'Routine: Tumbling': [['35'], ['37'], '36'],
  };
  // On 1–5 they count as 4.6, 4.2, 5, 4.2, 4.2 and 4.2.
  expect(await runTryout({ page, device }, league, lines, { Average: '4.4', Total: '83' })).toMatch(
    /83\s*of 100/,
  );
});

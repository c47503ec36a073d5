import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithLeague } from '@/tests/native/renderApp';
import { control, PATIENTLY, press, type } from '@/tests/native/user';

test('the owner makes a tryout by typing, pasting and choosing a scale and a measure', async () => {
  const { otherDevice, leagueId, tryoutId } = await renderWithLeague();
  await press('Spring U10');
  await press('New tryout');
  await type('Event name', 'Hitting');
  await type('New skill', 'Contact');
  fireEvent(screen.getByLabelText('New skill'), 'submitEditing');
  await type('New skill', 'Power\nBunting');
  await type('Weight of Power', '0,5');
  expect(screen.getByText('20%')).toBeOnTheScreen();
  await press('1–5 by halves');
  expect(screen.getAllByLabelText(/^Preview: /)).toHaveLength(9);
  await press('Options for Bunting');
  await press('Measurement');
  await type('Unit', 'ft');
  fireEvent.press(await screen.findByRole('radio', { name: 'Worst to best' }, PATIENTLY));
  await type('Worst', '30');
  await type('Best', '2,5');
  await press('Done');
  await press('Save');
  await screen.findAllByText(/^Bunting: Best must be below worst/, {}, PATIENTLY);
  fireEvent.press(await screen.findByRole('radio', { name: 'Lowest is best' }, PATIENTLY));
  await press('Done');
  await press('Save');
  await control('Open tryout');

  await waitFor(async () => {
    await otherDevice.syncNow();
    const view = otherDevice.league(leagueId)!;
    const { scale, skills } = view.setup(view.tryouts().find(({ id }) => id !== tryoutId)!.id)!;
    expect(skills[2].measure).toEqual({ unit: 'ft', lowIsBest: true, worst: 30, best: 2.5 });
    expect(scale).toMatchObject({ min: 1, max: 5, step: 0.5 });
    expect(skills.map(({ name, weight }) => [name, weight])).toEqual([
      ['Contact', 1],
      ['Power', 0.5],
      ['Bunting', 1],
    ]);
  }, PATIENTLY);
}, 240_000);

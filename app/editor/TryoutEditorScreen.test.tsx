import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PATIENTLY, renderWithLeague } from '@/tests/native/renderApp';

const press = async (name: string) =>
  fireEvent.press(await screen.findByLabelText(name, {}, PATIENTLY));

test('the owner makes a tryout by typing, pasting and choosing a scale', async () => {
  const { otherDevice, leagueId, tryoutId } = await renderWithLeague();
  await press('Spring U10');
  await press('New tryout');
  fireEvent.changeText(await screen.findByLabelText('Event name', {}, PATIENTLY), 'Hitting');
  fireEvent.changeText(screen.getByLabelText('New skill'), 'Contact');
  fireEvent(screen.getByLabelText('New skill'), 'submitEditing');
  fireEvent.changeText(screen.getByLabelText('New skill'), 'Power\nBunting');
  fireEvent.changeText(screen.getByLabelText('Weight of Power'), '0,5');
  expect(screen.getByText('20%')).toBeOnTheScreen();
  await press('1–5 by halves');
  expect(screen.getAllByLabelText(/^Preview: /)).toHaveLength(9);
  await press('Save');

  await waitFor(async () => {
    await otherDevice.syncNow();
    const view = otherDevice.league(leagueId)!;
    const { scale, skills } = view.setup(view.tryouts().find(({ id }) => id !== tryoutId)!.id)!;
    expect(scale).toMatchObject({ min: 1, max: 5, step: 0.5 });
    expect(skills.map(({ name, weight }) => [name, weight])).toEqual([
      ['Contact', 1],
      ['Power', 0.5],
      ['Bunting', 1],
    ]);
  }, PATIENTLY);
}, 240_000);

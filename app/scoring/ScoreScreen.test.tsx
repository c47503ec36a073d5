import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithLeague } from '@/tests/native/renderApp';
import { PATIENTLY } from '@/tests/native/user';

jest.setTimeout(240_000);

const chip = (name: string) => screen.getByRole('checkbox', { name });

async function startScoring() {
  const league = await renderWithLeague();
  fireEvent.press(await screen.findByLabelText('Score', {}, PATIENTLY));
  fireEvent.press(await screen.findByRole('button', { name: 'Day one' }, PATIENTLY));
  await screen.findByRole('heading', { name: 'Mina Okoro' }, PATIENTLY);
  return league;
}

function swipe(translationX: number, state: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );
}

test('a tap rates with a tick and reaches the server, and a second tap clears', async () => {
  const { otherDevice, leagueId, tryoutId, athleteIds } = await startScoring();
  const onServer = async () => {
    await otherDevice.syncNow();
    return otherDevice.league(leagueId)!.scorecard(tryoutId, athleteIds[0])!.mine[0];
  };
  fireEvent.press(chip('Sprint 40m: 4'));
  expect(chip('Sprint 40m: 4')).toBeChecked();
  expect(selectionAsync).toHaveBeenCalled();
  await waitFor(async () => expect(await onServer()).toBe(4), PATIENTLY);

  fireEvent.press(chip('Sprint 40m: 4'));
  expect(chip('Sprint 40m: 4')).not.toBeChecked();
  await waitFor(async () => expect(await onServer()).toBeUndefined(), PATIENTLY);
});

test('a swipe changes athlete, and undo reaches back across it', async () => {
  await startScoring();
  fireEvent.press(chip('Agility: 2'));
  fireEvent.press(chip('Agility: 5'));
  swipe(-20);
  swipe(-120, State.CANCELLED);
  expect(screen.getByRole('heading', { name: 'Mina Okoro' })).toBeOnTheScreen();

  swipe(-120);
  expect(screen.getByRole('heading', { name: 'José Peña' })).toBeOnTheScreen();
  expect(chip('Agility: 5')).not.toBeChecked();
  fireEvent.press(
    await screen.findByLabelText('Undo for #7 Mina Okoro, Agility back to 2', {}, PATIENTLY),
  );
  swipe(120);
  expect(chip('Agility: 2')).toBeChecked();
});

test('from the tryout’s list, the keypad jumps to a bib', async () => {
  await startScoring();
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('button', { name: 'José Peña' }, PATIENTLY));
  await screen.findByRole('heading', { name: 'José Peña' }, PATIENTLY);
  fireEvent.press(screen.getByLabelText('Jump by bib'));
  for (const digit of '15') fireEvent.press(await screen.findByLabelText(digit, {}, PATIENTLY));
  await screen.findByRole('heading', { name: 'Tess Lindqvist' }, PATIENTLY);
});

test('the search for a name stays in sight while the keyboard is up', async () => {
  await startScoring();
  fireEvent.press(screen.getByLabelText('Jump by bib'));
  await screen.findByLabelText('Keypad', {}, PATIENTLY);
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
  expect(screen.queryByLabelText('Keypad', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText('Bib or name')).toBeVisible();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ChipGrid } from '@/components/ChipGrid';
import { upsert } from '@/scripts/lib/leaguePlan';
import { LeagueView } from '@/sync/view/leagueView';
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

test.each([0, 2000])(
  'with %i more athletes, a tap redraws one chip row before the paint',
  async (more) => {
    const { otherDevice, leagueId, athleteIds } = await startScoring();
    const added = Array.from({ length: more }, (_, at) =>
      upsert('athlete', { id: otherDevice.newId(), leagueId, firstName: 'A', lastName: `B${at}` }),
    );
    otherDevice.submit(leagueId, [
      ...added,
      upsert('athlete', { id: athleteIds[0], firstName: 'Mia' }),
    ]);
    await act(() => otherDevice.syncNow());
    await screen.findByRole('heading', { name: 'Mia Okoro' }, PATIENTLY);
    await act(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));

    // An element that React draws again gets new props.
    const drawn = () => screen.root.findAll(({ type }) => typeof type === 'string');
    const before = new Set(drawn().map(({ props }) => props));
    const reads = jest.spyOn(LeagueView.prototype, 'scorecard');
    fireEvent.press(chip('Agility: 4'));
    const redrawn = drawn().filter(({ props }) => !before.has(props));
    // The first of the three pages is in front.
    const [row] = screen
      .UNSAFE_getAllByType(ChipGrid)
      .filter(({ props }) => props.name === 'Agility');
    const inRow = new Set(row.findAll(() => true));
    expect(redrawn.includes(chip('Agility: 4'))).toBe(true);
    expect(redrawn.filter((element) => !inRow.has(element)).map(({ type }) => type)).toEqual([]);
    expect(new Set(reads.mock.calls.map(([, athleteId]) => athleteId))).toEqual(
      new Set([athleteIds[0]]),
    );
    reads.mockRestore();
    await screen.findByText('Average 4.0 · 1 coach', {}, PATIENTLY);
  },
);

test('a measure is typed on the keypad, and reaches the server', async () => {
  const { otherDevice, leagueId, tryoutId, athleteIds, skillIds } = await startScoring();
  otherDevice.submit(leagueId, [
    upsert('skill', { id: skillIds[0], kind: 'measure', measure: { unit: 's' } }),
  ]);
  await act(() => otherDevice.syncNow());
  for (const label of ['Sprint 40m: empty', '4', 'Decimal point', '5', 'Done']) {
    fireEvent.press(await screen.findByLabelText(label, {}, PATIENTLY));
  }
  expect(screen.getByLabelText('Sprint 40m: 4.50 s')).toBeOnTheScreen();
  await waitFor(async () => {
    await otherDevice.syncNow();
    expect(otherDevice.league(leagueId)!.scorecard(tryoutId, athleteIds[0])!.mine[0]).toBe(4.5);
  }, PATIENTLY);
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

test('Next and Previous bring a ready athlete to the front, and redraw no chip', async () => {
  await startScoring();
  fireEvent.press(chip('Agility: 2'));
  const all = () => screen.getAllByLabelText(/^Agility: /, { includeHiddenElements: true });
  await waitFor(() => expect(all()).toHaveLength(15), PATIENTLY);

  for (const [way, name, isRated] of [
    [/^Next athlete/, 'José Peña', false],
    [/^Previous athlete/, 'Mina Okoro', true],
  ] as const) {
    await act(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
    const before = new Set(all().map(({ props }) => props));
    fireEvent.press(screen.getByLabelText(way));
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(chip('Agility: 2').props.accessibilityState.checked).toBe(isRated);
    expect(all().filter(({ props }) => !before.has(props))).toHaveLength(0);
  }
});

test('a word that the keyboard corrects as Next closes it stays in that athlete’s note', async () => {
  await startScoring();
  const note = () => screen.getByLabelText('Note');
  fireEvent(note(), 'focus');
  fireEvent.changeText(note(), 'Quick feat');
  fireEvent.press(screen.getByLabelText(/^Next athlete/));
  fireEvent.changeText(note(), 'Quick feet');
  fireEvent(note(), 'blur');
  expect(note()).toHaveDisplayValue('');

  fireEvent(note(), 'focus');
  fireEvent.changeText(note(), 'Tall');
  fireEvent(note(), 'blur');
  expect(note()).toHaveDisplayValue('Tall');
  fireEvent.press(screen.getByLabelText(/^Previous athlete/));
  expect(note()).toHaveDisplayValue('Quick feet');
});

test('Stop on a page that has just gone behind gives the time to the athlete who was timed', async () => {
  const { otherDevice, leagueId, skillIds } = await startScoring();
  otherDevice.submit(leagueId, [
    upsert('skill', { id: skillIds[0], kind: 'measure', measure: { unit: 's' } }),
  ]);
  await act(() => otherDevice.syncNow());
  fireEvent.press(await screen.findByLabelText('Start stopwatch: Sprint 40m', {}, PATIENTLY));
  await act(() => new Promise((ran) => setTimeout(ran, 400)));
  const stop = screen.UNSAFE_getByProps({ label: 'Stop stopwatch: Sprint 40m' });

  // A busy phone picks a touch's target before it has drawn the step.
  fireEvent.press(screen.getByLabelText(/^Next athlete/));
  act(() => stop.props.onPress());
  expect(screen.getByLabelText('Sprint 40m: empty')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^Previous athlete/));
  expect(screen.getByLabelText(/^Sprint 40m: [\d.]+ s$/)).toBeOnTheScreen();
});

test('from the tryout’s list, the keypad jumps to a bib', async () => {
  await startScoring();
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('button', { name: 'José Peña' }, PATIENTLY));
  await screen.findByRole('heading', { name: 'José Peña' }, PATIENTLY);
  fireEvent.press(screen.getByLabelText('Jump by bib'));
  for (const digit of ['1', '5', 'Go'])
    fireEvent.press(await screen.findByLabelText(digit, {}, PATIENTLY));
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

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DialogHost } from '@/components/ui/DialogHost';
import { DialogProvider } from '@/context/dialogs';
import { ClientContext } from '@/context/session';
import { ToastProvider } from '@/context/toasts';
import { upsert } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/intents';
import { PATIENTLY } from '@/tests/native/user';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { AskAgainHost } from './AskAgainHost';
import { NotSavedScreen } from './NotSavedScreen';

const press = (name, at = 0) => fireEvent.press(screen.getAllByLabelText(name).at(at));
const question = () =>
  screen.findByText(/scale of Day one to 1–3 now clears 1 rating\./, {}, PATIENTLY);

/** The owner shortens the scale and rates on it, while another device's 5 is still unseen. */
async function refuseScale(confirmation) {
  const { client, openDevice, view, leagueId, tryoutId, athleteIds, skillIds } =
    await sampleOwner();
  const [mina, jose] = athleteIds.map((athleteId) => ({ tryoutId, athleteId }));
  const other = await openDevice();
  other.submit(leagueId, [rating(mina, skillIds[0], 5)]);
  await other.syncNow();

  render(
    <ClientContext value={client}>
      <ToastProvider>
        <DialogProvider>
          <NavigationContainer>
            <NotSavedScreen />
          </NavigationContainer>
          <AskAgainHost />
          <DialogHost />
        </DialogProvider>
      </ToastProvider>
    </ClientContext>,
  );
  const scale = { id: tryoutId, scaleMin: 1, scaleMax: 3, scaleStep: 1, ...confirmation(view) };
  await act(async () => {
    client.submit(leagueId, [upsert('tryout', scale), rating(jose, skillIds[0], 2)]);
    await client.syncNow();
  });
  await question();
  press('Not now');

  const onServer = async () => {
    await act(() => client.syncNow());
    await other.syncNow();
    const theirs = other.league(leagueId);
    const values = athleteIds.map((id) => theirs.scorecard(tryoutId, id).mine[0]);
    return { max: theirs.setup(tryoutId).scale.max, values };
  };
  return { client, onServer };
}

test.each([
  ['out of date', ({ cursor }) => ({ confirmScale: 'clear', confirmedAt: cursor })],
  ['missing', () => ({})],
])(
  'a scale whose confirmation was %s goes again only after asking, with its ratings',
  async (_, confirmation) => {
    const { client, onServer } = await refuseScale(confirmation);
    press('Send all again');
    await question();
    expect(client.status()).toMatchObject({ notSaved: 2, waiting: 0 });
    expect(await onServer()).toEqual({ max: 5, values: [5, undefined, undefined] });

    await waitFor(() => expect(screen.getByLabelText('Change scale')).toBeEnabled(), PATIENTLY);
    press('Change scale');
    expect(await onServer()).toEqual({ max: 3, values: [undefined, 2, undefined] });
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  },
  120_000,
);

test('discarding says how many changes go too', async () => {
  const { client } = await refuseScale(() => ({}));
  press('Discard');
  expect(screen.getByText(/1 other change depends on it and will go too/)).toBeOnTheScreen();
  press('Discard', -1);
  await screen.findByText('Nothing to review');
  expect(client.status()).toMatchObject({ notSaved: 0, waiting: 0 });
}, 120_000);

import { act, screen, waitFor } from '@testing-library/react-native';
import { saveSession } from '@/device/sessionStore';
import { NoConnection } from '@/sync/api/api';
import { renderApp, renderWithLeague, signInWithLeague } from '@/tests/native/renderApp';
import { control, PATIENTLY, press, see, type } from '@/tests/native/user';
import { testEnvironment } from '@/tests/support/environment';

jest.setTimeout(240_000);

const noSignal = () => Promise.reject(new NoConnection('unreachable'));

async function rateMina() {
  await press('Score');
  await press('Day one');
  await press('Agility: 2');
}

test('a corrected name leaves the undo history as it was', async () => {
  await renderWithLeague();
  await rateMina();
  await press('Account');
  await press('Edit name');
  await type('Name', 'Corrected Owner');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Your name')).toBeNull(), PATIENTLY);
  await see('Corrected Owner');
  await press('Score');
  expect(await control(/^Undo for #7 Mina Okoro/)).toBeOnTheScreen();
});

test('a call whose answers alone go missing is not blamed on the connection', async () => {
  const { api } = await signInWithLeague();
  const as = (token) => ({
    ...api.as(token),
    rename: (name) => api.as(token).rename(name).then(noSignal),
  });
  renderApp(testEnvironment({ ...api, as }));
  await press('Account');
  await press('Edit name');
  await type('Name', 'Corrected Owner');
  await press('Save');
  await see('The server did not answer. If this has not worked, try again.');
  await press('Cancel');
  expect(await see('Corrected Owner')).toBeOnTheScreen();
});

test('Leave league waits for changes only while they are being sent', async () => {
  const { api, otherDevice, leagueId } = await signInWithLeague();
  const session = await api.signUp({
    email: 'coach@example.org',
    password: 'orange cones',
    displayName: 'Coach',
  });
  const { code } = await otherDevice.online((owner) => owner.createInvite(leagueId));
  const coach = api.as(session.token);
  await coach.join(code);
  await saveSession(session);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  const push = (request) => held.then(() => coach.push(request));
  renderApp(testEnvironment({ ...api, as: () => ({ ...coach, push }) }));

  await rateMina();
  await press('Leagues');
  await press('Spring U10');
  await press('Leave league');
  await see(/^Your changes are still being sent/);
  expect(await control('Leave')).toBeDisabled();

  await act(async () => letThrough());
  await waitFor(() => expect(screen.queryByText(/still being sent/)).toBeNull(), PATIENTLY);
  expect(await control('Leave')).toBeEnabled();
});

import { screen } from '@testing-library/react-native';
import { PATIENTLY, renderWithLeague } from '@/tests/native/renderApp';

test('a stored sign-in opens on the three tabs', async () => {
  await renderWithLeague();
  for (const name of ['Leagues', 'Score', 'Account']) {
    expect(await screen.findByLabelText(name, {}, PATIENTLY)).toBeOnTheScreen();
  }
}, 120_000);

import { fireEvent, screen } from '@testing-library/react-native';
import { PATIENTLY, renderSignedOut } from '@/tests/native/renderApp';

jest.setTimeout(180_000);

const button = (name: string) => screen.findByRole('button', { name }, PATIENTLY);
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENTLY), text);

test('a coach signs in and creates a league', async () => {
  const { api } = await renderSignedOut();
  const account = { email: 'owner@example.org', password: 'orange cones' };
  const { token } = await api.signUp({ ...account, displayName: 'Sample Owner' });

  await type('Email', account.email);
  await type('Password', 'not the password');
  fireEvent.press(await button('Sign in'));
  expect(await screen.findByRole('alert', {}, PATIENTLY)).toHaveTextContent(
    'Wrong email or password',
  );

  await type('Password', account.password);
  fireEvent.press(await button('Sign in'));
  fireEvent.press(await button('Create league'));
  await type('Name', ' Spring U10 ');
  fireEvent.press(await button('Save'));
  await button('New tryout');
  fireEvent.press(await button('Back'));

  expect(await button('Spring U10')).toHaveTextContent(/0 tryouts.*Owner/);
  expect((await api.as(token).listLeagues()).leagues).toMatchObject([{ name: 'Spring U10' }]);
});

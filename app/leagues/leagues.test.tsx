import { screen } from '@testing-library/react-native';
import { renderSignedOut } from '@/tests/native/renderApp';
import { control, PATIENTLY, press, type } from '@/tests/native/user';

jest.setTimeout(180_000);

test('a coach signs in and creates a league', async () => {
  const { api } = await renderSignedOut();
  const account = { email: 'owner@example.org', password: 'orange cones' };
  const { token } = await api.signUp({ ...account, displayName: 'Sample Owner' });

  await type('Email', account.email);
  await type('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByRole('alert', {}, PATIENTLY)).toHaveTextContent(
    'Wrong email or password',
  );

  await type('Password', account.password);
  await press('Sign in');
  await press('Create league');
  await type('Name', ' Spring U10 ');
  await press('Save');
  await control('New tryout');
  await press('Back');

  expect(await control('Spring U10')).toHaveTextContent(/0 tryouts.*Owner/);
  expect((await api.as(token).listLeagues()).leagues).toMatchObject([{ name: 'Spring U10' }]);
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { ToastProvider } from '@/context/toasts';
import { PrivacyLink } from './PrivacyLink';

test('the link shows only in a build that has a policy, and opens it', () => {
  render(<PrivacyLink />, { wrapper: ToastProvider });
  expect(screen.queryByLabelText('Privacy policy')).toBeNull();

  Constants.expoConfig.extra.privacyPolicyUrl = 'https://example.org/privacy';
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<PrivacyLink />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByLabelText('Privacy policy'));
  expect(open).toHaveBeenCalledWith('https://example.org/privacy');
});

import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useToast } from '@/context/toasts';
import { buildSettings } from '@/device/buildSettings';
import { LinkButton } from './ui/LinkButton';

/** Shows only in a build that has PRIVACY_POLICY_URL. */
export function PrivacyLink(): ReactElement | null {
  const toast = useToast();
  const address = buildSettings().privacyPolicyUrl;
  if (!address) return null;
  return (
    <LinkButton
      title="Privacy policy"
      onPress={() => Linking.openURL(address).catch(() => toast(`Read it at ${address}`))}
    />
  );
}

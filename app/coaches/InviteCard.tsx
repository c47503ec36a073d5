import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { useToast } from '@/context/toasts';
import { inviteLink, opensOnlyHere } from '@/core/accounts/codes';
import { showDay } from '@/core/text/dates';
import type { Invite } from '@/core/league/invites';
import { shareText } from '@/device/files';
import { serverAddress } from '@/device/serverAddress';
import { QrCode } from './QrCode';

interface Props {
  invite: Invite;
  leagueName: string;
  /** Only the latest shows a QR code, so that a camera finds just one. */
  isLatest: boolean;
  onRevoke: () => void;
}

export function InviteCard({ invite, leagueName, isLatest, onRevoke }: Props): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const { code } = invite;
  const link = inviteLink(serverAddress(), code);
  const expiry = `Expires ${showDay(invite.expiresAt)}`;

  function share(): void {
    shareText(
      `Join ${leagueName} in Youth Sports Tryout:\n${link}\nOr tap “Join with code” and type ${code}. ${expiry}.`,
    ).then(
      (outcome) => outcome === 'copied' && toast('Invite copied', 'success'),
      () => toast('Sharing is not available here. Read the code out, or copy it by hand.', 'error'),
    );
  }

  async function askToRevoke(): Promise<void> {
    const isAgreed = await confirm({
      title: 'Revoke code?',
      message: `Nobody else can join with ${code}. Coaches who have joined stay.`,
      confirmLabel: 'Revoke',
      danger: true,
    });
    if (isAgreed) onRevoke();
  }

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Text variant="poster" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
            {code}
          </Text>
          <Text variant="small">{expiry}</Text>
        </View>
        <LinkButton title="Revoke" label={`Revoke ${code}`} color="ink" onPress={askToRevoke} />
      </View>
      {isLatest && opensOnlyHere(link) && (
        <Notice tone="warning" plain>
          Only this computer can open this invite. For one that phones can open, give the app an
          address of its own with “youth-sports-tryout setup”, and invite from there. The steps are
          in docs/hosting.md.
        </Notice>
      )}
      {isLatest && <QrCode text={link} label={`QR code for ${code}`} />}
      <Button
        title="Share"
        label={`Share ${code}`}
        variant="orange"
        icon="share-2"
        onPress={share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  texts: { flexGrow: 1, maxWidth: '100%' },
  code: { letterSpacing: 3 },
});

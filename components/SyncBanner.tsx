import { useState, type ReactElement } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/text/phrases';
import { updateApp } from '@/device/appUpdate';
import { isStorageLasting } from '@/device/install';
import { useAnswer } from '@/hooks/useAnswer';
import { useStatus } from '@/hooks/useStatus';
import type { Client, SyncStatus } from '@/sync/client';
import { afterPaint } from '@/sync/view/queries';
import { DeviceBanners } from './DeviceBanners';
import { Banner } from './ui/Banner';

/** A private tab, or a browser inside another app, takes the waiting changes with it. */
const KEEP_OPEN = 'Keep this tab open\nuntil this clears';

function wordsFor({ connection, mismatch, transfer, waiting }: SyncStatus): string | undefined {
  const count = waiting > 0 ? ` – ${countOf(waiting, 'change')} waiting` : '';
  if (mismatch === 'server_outdated') return `The server needs an update${count}`;
  if (mismatch)
    return `Update needed${count}${updateApp ? '' : '. Update the app from the store.'}`;
  if (!transfer) return connection === 'offline' ? `Offline${count}` : undefined;
  const { direction, done, left } = transfer;
  const what =
    direction === 'sending' ? `sending ${countOf(done + left, 'change')}` : 'downloading';
  return `Weak signal – ${what}${left > 0 ? `, ${Math.floor((100 * done) / (done + left))}%` : ''}`;
}

/** The count must not hold up the chip that raised it. */
const shownWords = afterPaint((client: Client) => wordsFor(client.status()));

function UpdateBanner({ text }: { text: string }): ReactElement {
  const client = useClient();
  const toast = useToast();
  const [isUpdating, setIsUpdating] = useState(false);

  async function update(): Promise<void> {
    setIsUpdating(true);
    const outcome = await updateApp?.(() => client.written()).catch(() => 'failed');
    if (outcome === 'restarting') return;
    setIsUpdating(false);
    toast(
      outcome === 'unsafe'
        ? 'Some changes are not stored on this device yet, so the app was not restarted.'
        : 'The update could not be fetched. Try again with a better signal.',
      'error',
    );
  }

  if (isUpdating) return <Banner icon="download" text="Fetching the update…" />;
  const action = updateApp ? { title: 'Update', onPress: () => void update() } : undefined;
  return <Banner icon="download" text={text} action={action} />;
}

function ConnectionBanner(): ReactElement | null {
  const client = useClient();
  const mismatch = useStatus('mismatch');
  const isWeak = useAnswer(client, () => client.status().transfer !== undefined);
  const text = useAnswer(client, shownWords);
  if (!text) return null;
  if (mismatch === 'update_needed') return <UpdateBanner text={text} />;
  const icon = mismatch ? undefined : isWeak ? 'wifi' : 'wifi-off';
  return <Banner icon={icon} text={text} aside={isStorageLasting() ? undefined : KEEP_OPEN} />;
}

/** Says what has not reached the server, and why. Every signed-in screen shows it. */
export function SyncBanner({
  linksToNotSaved = true,
}: {
  linksToNotSaved?: boolean;
}): ReactElement {
  return (
    <>
      <ConnectionBanner />
      <DeviceBanners linksToNotSaved={linksToNotSaved} />
    </>
  );
}

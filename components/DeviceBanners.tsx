import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useClient } from '@/context/session';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { useStatus } from '@/hooks/useStatus';
import type { Client } from '@/sync/client';
import { Banner } from './ui/Banner';

const WRITE_FAILURES = {
  full: 'This device is full, so your latest changes are not stored. Free some space, and keep the app open until they are sent.',
  broken:
    'This device’s storage is not working, so your latest changes are not stored. Keep the app open until they are sent.',
};

/** One line at most, since it stands above the chips. */
function toReview(client: Client): string | undefined {
  const { notSaved } = client.status();
  if (notSaved > 0) return `${countOf(notSaved, 'change')} not saved`;
  const offered = client.offered().length;
  if (offered > 0) return `${countOf(offered, 'change')} from your earlier account`;
  if (client.asItWas().length > 0) return 'The restored server lacks some ratings';
  const deletes = client.repeatedDeletes().length;
  if (deletes > 0) return `${countOf(deletes, 'delete')} repeated after a server restore`;
  const uncounted = client.uncounted().length;
  if (uncounted === 0) return undefined;
  return `${uncounted} of your ratings no longer ${uncounted === 1 ? 'counts' : 'count'}`;
}

/** Says what this device cannot store, and what waits for the coach on the Not saved screen. */
export function DeviceBanners({ linksToNotSaved }: { linksToNotSaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const writeFailure = useStatus('writeFailure');
  const hasDamage = useStatus('hasDamage');
  const review = useAnswer(useClient(), toReview);
  return (
    <>
      {writeFailure && <Banner tone="error" text={WRITE_FAILURES[writeFailure]} />}
      {hasDamage && (
        <Banner
          tone="error"
          text="Some changes on this device are damaged and cannot be sent. Check your latest ratings."
        />
      )}
      {linksToNotSaved && review !== undefined && (
        <Banner
          tone="error"
          text={review}
          action={{ title: 'Review', onPress: () => navigation.navigate('NotSaved') }}
        />
      )}
    </>
  );
}

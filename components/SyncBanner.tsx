import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { countOf } from '@/core/plural';
import { useClientValue } from '@/hooks/useClientValue';
import { Banner } from './ui/Banner';

function OfflineBanner(): ReactElement | null {
  const isFocused = useIsFocused();
  const count = useClientValue((client) => {
    const status = client.status();
    if (status.connection !== 'offline') return undefined;
    // A screen that is out of sight must not redraw with every rating.
    return isFocused ? status.waiting : 0;
  });
  // The count must not hold up the chip that raised it.
  const waiting = useDeferredValue(count);
  if (waiting === undefined) return null;
  // Shown with nothing waiting too, so that the first tap does not push the chips down.
  const text = waiting > 0 ? `Offline – ${countOf(waiting, 'change')} waiting` : 'Offline';
  return <Banner icon="wifi-off" text={text} />;
}

/** Says what has not reached the server, and why. Every signed-in screen shows it. */
export function SyncBanner({
  linksToNotSaved = true,
}: {
  linksToNotSaved?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const notSaved = useClientValue((client) => client.status().notSaved);
  const isWriteFailing = useClientValue((client) => client.status().isWriteFailing);
  const hasDamage = useClientValue((client) => client.status().hasDamage);
  return (
    <>
      <OfflineBanner />
      {isWriteFailing && (
        <Banner
          tone="error"
          text="This device cannot store your changes. Free some space, and keep the app open until they are sent."
        />
      )}
      {hasDamage && (
        <Banner
          tone="error"
          text="Some changes on this device are damaged and cannot be sent. Check your latest ratings."
        />
      )}
      {linksToNotSaved && notSaved > 0 && (
        <Banner
          tone="error"
          text={`${countOf(notSaved, 'change')} not saved`}
          action={{ title: 'Review', onPress: () => navigation.navigate('NotSaved') }}
        />
      )}
    </>
  );
}

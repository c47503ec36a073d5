import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionKeeper } from '@/context/session';
import { watchInstallWay, type InstallWay } from '@/device/install';
import { hasUnsentChanges } from '@/sync/queue/unsent';
import { LinkButton } from './ui/LinkButton';
import { Notice } from './ui/Notice';

const STEPS = {
  share: 'Tap Share, then Add to Home Screen, and carry on there.',
  menu: 'Open the browser’s menu and choose Install or Add to Home screen.',
};

/** For signed-out screens. An iPhone's installed app has its own storage, so now is the time. */
export function InstallAdvice(): ReactElement | null {
  const { storage } = useSessionKeeper().env;
  const [way, setWay] = useState<InstallWay | null>(null);
  useEffect(() => watchInstallWay(setWay), []);
  // Changes that wait in this browser would be left behind.
  const { data: hasUnsent = true } = useQuery({
    queryKey: ['hasUnsentChanges'],
    queryFn: () => hasUnsentChanges(storage),
    enabled: way !== null,
  });
  if (!way || hasUnsent) return null;
  return (
    <View>
      <Notice icon="smartphone">
        Put this app on your Home Screen first: a browser may erase its offline data.{' '}
        {!way.prompt && STEPS[way.through]}
      </Notice>
      {way.prompt && <LinkButton title="Install the app" icon="download" onPress={way.prompt} />}
    </View>
  );
}

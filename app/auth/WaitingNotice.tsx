import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSessionKeeper } from '@/context/session';
import { hasWaitingChanges } from '@/sync/queue/unsent';

/** Does not say whose they are, since anyone may be holding the device. */
export function WaitingNotice(): ReactNode {
  const { storage } = useSessionKeeper().env;
  const { data } = useQuery({ queryKey: ['waiting'], queryFn: () => hasWaitingChanges(storage) });
  return (
    data && (
      <Notice tone="warning" icon="clock">
        Ratings or other changes are waiting on this device. They are sent when the coach who made
        them signs in.
      </Notice>
    )
  );
}

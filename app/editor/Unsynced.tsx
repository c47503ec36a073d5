import type { ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRatings } from '@/hooks/useLeague';
import { useEditor } from './editor';

/** What a count of ratings may lack. `children` says what becomes of those. */
export function Unsynced({ children }: { children: string }): ReactElement {
  const { view, tryoutId } = useEditor();
  const ratings = useRatings(view, tryoutId);
  return (
    <>
      {(ratings === 'arriving' || ratings === 'absent') && (
        <Notice tone="warning">
          Not all of this tryout’s ratings are on this device yet, so there may be more.
        </Notice>
      )}
      <Text variant="small" color="muted">
        {children}
      </Text>
      <CoachSyncList view={view} />
    </>
  );
}

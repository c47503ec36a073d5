import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SyncBanner } from '@/components/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import type { ScoringStore } from './store/store';

const WORDS = { draft: 'Draft – not open for scoring yet', closed: 'Closed – read only' };

export function StatusBanners({ scoring }: { scoring: ScoringStore }): ReactElement {
  const status = useStore(scoring, (now) => now.setup.tryout.status);
  return (
    <>
      {status !== 'open' && <Banner tone="info" icon="lock" text={WORDS[status]} />}
      <SyncBanner />
    </>
  );
}

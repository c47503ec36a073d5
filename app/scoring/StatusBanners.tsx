import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import type { ScorePad } from './pad/scorePad';
import { usePad } from './pad/usePad';

const WORDS = { draft: 'Draft – not open for scoring yet', closed: 'Closed – read only' };

export function StatusBanners({ pad }: { pad: ScorePad }): ReactElement {
  const status = usePad(pad, (now) => now.setup().tryout.status);
  return (
    <>
      {status !== 'open' && <Banner tone="info" icon="lock" text={WORDS[status]} />}
      <SyncBanner />
    </>
  );
}

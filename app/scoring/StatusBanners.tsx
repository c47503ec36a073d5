import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { IncompleteBanner } from '@/components/IncompleteBanner';
import { SyncBanner } from '@/components/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { bibClashes, clashWords } from '@/core/checkIn/clashes';
import { useAnswer } from '@/hooks/useAnswer';
import type { ScoringStore } from './store/store';

const WORDS = { draft: 'Draft – not open for scoring yet', closed: 'Closed – read only' };

/** One clash of bibs in my age group: that of whoever is up, if they have one. */
function ClashBanner({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const navigation = useNavigation();
  const athletes = useAnswer(scoring, (now) => now.athletes);
  const clashes = useMemo(() => bibClashes(athletes), [athletes]);
  const clash = useAnswer(
    scoring,
    ({ athlete }) =>
      clashes.find((wearers) => wearers.some(({ id }) => id === athlete?.id)) ?? clashes[0],
  );
  const isNameless = useAnswer(scoring, (now) => now.setup.tryout.scoreByBib);
  if (!clash) return null;
  const address = { leagueId: scoring.view.id, tryoutId: scoring.tryoutId };
  return (
    <Banner
      text={clashWords(clash, isNameless)}
      action={{ title: 'Check-in', onPress: () => navigation.navigate('CheckIn', address) }}
    />
  );
}

export function StatusBanners({ scoring }: { scoring: ScoringStore }): ReactElement {
  const status = useAnswer(scoring, (now) => now.setup.tryout.status);
  // Two of these read every bib or the other coaches' ratings, which must not hold up the first chips.
  const readsAll = useDeferredValue(true, false);
  return (
    <>
      {status !== 'open' && <Banner tone="info" icon="lock" text={WORDS[status]} />}
      {readsAll && status !== 'closed' && <ClashBanner scoring={scoring} />}
      {readsAll && <IncompleteBanner view={scoring.view} tryoutId={scoring.tryoutId} />}
      <SyncBanner />
    </>
  );
}

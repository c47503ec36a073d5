import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { webProps } from '@/components/ui/web';
import { joinFacts } from '@/core/text/phrases';
import { isExpected } from '@/core/scoring/lineup';
import { useAnswer } from '@/hooks/useAnswer';
import { useShowList } from '../navigation/useShowList';
import { Pages } from './athlete/Pages';
import type { PickAthlete, ScoringStore } from './store/store';
import { progressWords } from './words';

export function useBackToTryout({ view, tryoutId }: ScoringStore): () => void {
  const showList = useShowList();
  return () => showList('Tryout', { leagueId: view.id, tryoutId });
}

export function TryoutHeader({ scoring }: { scoring: ScoringStore }): ReactElement {
  const name = useAnswer(scoring, (now) => now.setup.tryout.name);
  const where = useAnswer(scoring, (now) =>
    joinFacts(scoring.view.league()?.name, now.ageGroup?.name),
  );
  const back = useBackToTryout(scoring);
  return <Header size="compact" title={name} subtitle={where} word="Score" onBack={back} />;
}

export function AthleteHeader({ scoring }: { scoring: ScoringStore }): ReactElement {
  useAnnouncement(useAnswer(scoring, (now) => now.athlete && now.naming.who(now.athlete)));
  return (
    <View {...webProps({ 'aria-live': 'polite' })}>
      <Pages scoring={scoring}>{(shows) => <HeaderOf {...{ scoring, shows }} />}</Pages>
    </View>
  );
}

function HeaderOf({ scoring, shows }: { scoring: ScoringStore; shows: PickAthlete }): ReactElement {
  const athlete = useAnswer(scoring, shows);
  const progress = useAnswer(
    scoring,
    (now) => athlete && progressWords(now.paintedCard(athlete.id), now.station.skills),
  );
  const back = useBackToTryout(scoring);
  const naming = useAnswer(scoring, (now) => now.naming);
  if (!athlete) return <TryoutHeader scoring={scoring} />;

  return (
    <Header
      size="compact"
      titleIsName
      title={naming.title(athlete)}
      subtitle={joinFacts(!isExpected(athlete) && 'Absent', progress, athlete.ageGroup)}
      word={athlete.bib?.replace(/\D/g, '')}
      leading={!!athlete.bib && <Badge inverse text={athlete.bib} />}
      onBack={back}
    />
  );
}

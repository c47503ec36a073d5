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
import type { ScoringStore } from './store/store';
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
  const athlete = useAnswer(scoring, (now) => now.athlete);
  const card = useAnswer(scoring, (now) => now.athlete && now.paintedCard(now.athlete.id));
  const { skills } = useAnswer(scoring, (now) => now.station);
  const back = useBackToTryout(scoring);
  const naming = useAnswer(scoring, (now) => now.naming);
  useAnnouncement(athlete && naming.who(athlete));
  if (!athlete || !card) return <TryoutHeader scoring={scoring} />;

  return (
    <View {...webProps({ 'aria-live': 'polite' })}>
      <Header
        size="compact"
        titleIsName
        title={naming.title(athlete)}
        subtitle={joinFacts(
          !isExpected(athlete) && 'Absent',
          progressWords(card, skills),
          athlete.ageGroup,
        )}
        word={athlete.bib?.replace(/\D/g, '')}
        leading={!!athlete.bib && <Badge inverse text={athlete.bib} />}
        onBack={back}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { webProps } from '@/components/ui/webProps';
import { joinFacts } from '@/core/facts';
import { fullName } from '@/core/reading/names';
import { bibAndName } from '@/core/scoring/bibs';
import { ratedCount } from '@/core/scoring/station';
import { useShowList } from '../navigation/useShowList';
import type { ScorePad } from './pad/scorePad';
import { usePad, usePadLater } from './pad/usePad';
import { progressWords } from './words';

function useBackToTryout({ view, tryoutId }: ScorePad): () => void {
  const showList = useShowList();
  return () => showList('Tryout', { leagueId: view.id, tryoutId });
}

export function TryoutHeader({ pad }: { pad: ScorePad }): ReactElement {
  const name = usePad(pad, (now) => now.setup().tryout.name);
  const where = usePad(pad, (now) => joinFacts(now.view.league()?.name, now.ageGroup()?.name));
  const back = useBackToTryout(pad);
  return <Header size="compact" title={name} subtitle={where} word="Score" onBack={back} />;
}

export function AthleteHeader({ pad }: { pad: ScorePad }): ReactElement {
  const athlete = usePad(pad, (now) => now.athlete());
  const progress = usePadLater(pad, (now) => {
    const card = now.currentCard();
    const { skills } = now.station();
    return card && progressWords(ratedCount(card, skills), skills.length);
  });
  const back = useBackToTryout(pad);
  useAnnouncement(athlete && bibAndName(athlete));
  if (!athlete) return <TryoutHeader pad={pad} />;

  return (
    <View {...webProps({ 'aria-live': 'polite' })}>
      <Header
        size="compact"
        titleIsName
        title={fullName(athlete)}
        subtitle={joinFacts(progress, athlete.ageGroup)}
        word={athlete.bib}
        leading={!!athlete.bib && <Badge inverse text={athlete.bib} />}
        onBack={back}
      />
    </View>
  );
}

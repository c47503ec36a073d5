import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { showDay } from '@/core/text/dates';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { TryoutRow } from '@/core/league/rows';
import { currentScale } from '@/core/reading/setup';
import { scoreText } from '@/core/results/columns';
import { useViewValue } from '@/hooks/useLeague';
import { useRatings } from '@/hooks/useRatings';
import type { LeagueView } from '@/sync/view/leagueView';
import { CardLine } from './CardLine';

/** Each old tryout is a download, so the rest wait to be asked for. */
const SHOWN_AT_FIRST = 3;

interface Props {
  view: LeagueView;
  athleteId: string;
}

/** An athlete's average in the league's other tryouts, the latest first. */
export function OtherTryouts({
  view,
  athleteId,
  tryoutId,
}: Props & { tryoutId: string }): ReactElement | null {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const others = useViewValue(view, (league) => league.tryouts())
    .filter(
      ({ id, status }) => id !== tryoutId && status !== 'draft' && view.athleteIn(id, athleteId),
    )
    .sort((a, b) => b.date.localeCompare(a.date));
  if (others.length === 0) return null;
  return (
    <View>
      <SectionLabel title="Other tryouts" />
      {others.slice(0, most).map((tryout) => (
        <OtherTryout key={tryout.id} {...{ view, athleteId, tryout }} />
      ))}
      {others.length > most && (
        <LinkButton
          title={`Show ${countOf(others.length - most, 'earlier tryout')}`}
          onPress={() => setMost(Infinity)}
        />
      )}
    </View>
  );
}

function OtherTryout({ view, athleteId, tryout }: Props & { tryout: TryoutRow }): ReactElement {
  const ratings = useRatings(view, tryout.id);
  const card = useViewValue(view, (league) => league.scorecard(tryout.id, athleteId));
  const { min, max, lowIsBest } = currentScale(tryout);
  const isWhole = ratings === 'whole';
  const detail = joinFacts(
    showDay(tryout.date),
    `Scale ${min}–${max}${lowIsBest ? ', lowest is best' : ''}`,
    isWhole ? card?.isPartial && 'Partial' : ratings !== 'loading' && 'Not on this device yet',
  );
  return (
    <CardLine
      title={tryout.name}
      detail={detail}
      value={isWhole ? scoreText(card?.average) : '…'}
    />
  );
}

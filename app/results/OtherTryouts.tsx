import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { LeagueState } from '@/core/league/state';
import { showDay } from '@/core/text/dates';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { TryoutRow } from '@/core/league/rows';
import { currentScale, tryoutsOf } from '@/core/reading/setup';
import { scoreText } from '@/core/results/columns';
import { useAnswer } from '@/hooks/useAnswer';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';
import { CardLine } from './CardLine';
import { useLack } from './useResults';

/** Each old tryout is a download, so the rest wait to be asked for. */
const SHOWN_AT_FIRST = 3;

const NOT_HERE = 'Not on this device yet';
const LACKS = { absent: NOT_HERE, arriving: NOT_HERE, loading: '', private: 'Private scoring' };

interface Props {
  view: LeagueView;
  athleteId: string;
}

const othersWith = afterPaint(
  (state: LeagueState, view: LeagueView, tryoutId: string, athleteId: string) =>
    tryoutsOf(state)
      .filter(
        ({ id, status }) => id !== tryoutId && status !== 'draft' && view.athleteIn(id, athleteId),
      )
      .sort((a, b) => b.date.localeCompare(a.date)),
);

/** An athlete's average in the league's other tryouts, the latest first. */
export function OtherTryouts({
  view,
  athleteId,
  tryoutId,
}: Props & { tryoutId: string }): ReactElement | null {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const others = useAnswer(view, othersWith, view, tryoutId, athleteId);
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
  const lack = useLack(view, tryout.id);
  const card = useAnswer(view, () => view.scorecard(tryout.id, athleteId));
  const { min, max, lowIsBest } = currentScale(tryout);
  const detail = joinFacts(
    showDay(tryout.date),
    `Scale ${min}–${max}${lowIsBest ? ', lowest is best' : ''}`,
    lack ? LACKS[lack] : card?.isPartial && 'Partial',
  );
  return (
    <CardLine title={tryout.name} detail={detail} value={lack ? '…' : scoreText(card?.average)} />
  );
}

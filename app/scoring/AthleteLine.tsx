import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import type { ListedAthlete } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';
import { formatAverage, roundTo, type Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import { isExpected } from '@/core/scoring/lineup';
import { progressOf } from '@/core/scoring/station';
import { useAnswer } from '@/hooks/useAnswer';
import type { ScoringStore } from './store/store';
import { progressWords } from './words';

export function badgeOf(athlete: ListedAthlete): string {
  return athlete.bib ?? initials(fullName(athlete));
}

interface Props {
  scoring: ScoringStore;
  athlete: ListedAthlete;
  card: Scorecard;
  /** What my progress counts. */
  skills: readonly PlacedSkill[];
  /** In place of my progress. */
  progress?: { done: number; of: number; words: string };
  /** Beside the chips, others' scores wait until I have begun on mine. */
  hidesAverageUntilRated?: boolean;
  selected?: boolean;
  onOpen: (athleteId: string) => void;
}

/** An athlete in a list, with my progress and their average, which under private scoring is my own. */
export const AthleteLine = memo(function AthleteLine({
  scoring,
  athlete,
  card,
  skills,
  progress,
  hidesAverageUntilRated,
  selected,
  onOpen,
}: Props): ReactElement {
  const { title } = useAnswer(scoring, (now) => now.naming);
  const isPrivate = useAnswer(scoring, (now) => now.isPrivate);
  const caption = [isPrivate && 'yours', card.isPartial && 'so far'].filter(Boolean).join(' ');
  const { rated, total } = progressOf(card, skills);
  const done = progress?.done ?? rated;
  const hasAllRatings = useAnswer(scoring, ({ view }) => view.hasAllRatings(scoring.tryoutId));
  const showsAverage = hasAllRatings && (rated > 0 || !hidesAverageUntilRated);
  const average = card.total ? `${roundTo(card.total.points, 1)}` : formatAverage(card.average);
  const outOf = card.total ? ` of ${roundTo(card.total.outOf, 1)}` : '';
  const subtitle = joinFacts(
    isExpected(athlete) ? (progress?.words ?? progressWords(card, skills)) : 'Absent',
    athlete.ageGroup,
  );
  const spokenAverage =
    card.average === undefined
      ? 'No average yet'
      : `${isPrivate ? 'Your own: ' : ''}${card.total ? 'Total' : 'Average'} ${average}${outOf}${card.isPartial ? ', from some of the skills' : ''}`;

  return (
    <Row
      isDense
      badge={badgeOf(athlete)}
      title={title(athlete)}
      subtitle={subtitle}
      description={joinFacts(
        athlete.bib && `Bib ${athlete.bib}`,
        subtitle,
        showsAverage && spokenAverage,
      )}
      selected={selected}
      onPress={() => onOpen(athlete.id)}
      style={styles.row}
      trailing={
        <View style={styles.average}>
          {showsAverage && (
            <Text variant="heading">
              {average}
              {!!outOf && <Text variant="caption">{outOf}</Text>}
            </Text>
          )}
          {showsAverage && card.average !== undefined && !!caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </View>
      }
    >
      {done > 0 && <ProgressBar value={done} max={progress?.of ?? total} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.xs },
  average: { minWidth: 44, alignItems: 'center' },
});

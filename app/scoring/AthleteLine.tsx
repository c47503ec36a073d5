import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/facts';
import type { AthleteRow } from '@/core/league/rows';
import { fullName } from '@/core/reading/names';
import { formatAverage, type Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import { ratedCount } from '@/core/scoring/station';
import { progressWords } from './words';

export function badgeOf(athlete: AthleteRow): string {
  return athlete.bib ?? initials(fullName(athlete));
}

interface Props {
  athlete: AthleteRow;
  card: Scorecard;
  /** What my progress counts. */
  skills: readonly PlacedSkill[];
  /** Beside the chips, others' scores wait until I have begun on mine. */
  hidesAverageUntilRated?: boolean;
  selected?: boolean;
  onOpen: (athleteId: string) => void;
}

/** An athlete in a list, with my progress and everyone's average. */
export const AthleteLine = memo(function AthleteLine({
  athlete,
  card,
  skills,
  hidesAverageUntilRated,
  selected,
  onOpen,
}: Props): ReactElement {
  const rated = ratedCount(card, skills);
  const showsAverage = rated > 0 || !hidesAverageUntilRated;
  const average = formatAverage(card.average);
  const subtitle = joinFacts(progressWords(rated, skills.length), athlete.ageGroup);
  const spokenAverage =
    card.average === undefined
      ? 'No average yet'
      : `Average ${average}${card.isPartial ? ', from some of the skills' : ''}`;

  return (
    <Row
      badge={badgeOf(athlete)}
      title={fullName(athlete)}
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
          {showsAverage && <Text variant="title">{average}</Text>}
          {showsAverage && card.isPartial && (
            <Text variant="caption" color="muted">
              partial
            </Text>
          )}
        </View>
      }
    >
      <ProgressBar value={rated} max={skills.length} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  average: { minWidth: 44, alignItems: 'center' },
});

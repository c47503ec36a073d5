import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/core/text/phrases';
import { formatAverage } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import { chosenWords, ratingText } from '@/core/results/columns';
import { useAnswer } from '@/hooks/useAnswer';
import type { ScoringState, ScoringStore, PickAthlete } from './store/store';

interface Props {
  scoring: ScoringStore;
  skill: PlacedSkill;
  whose: PickAthlete;
  style?: StyleProp<TextStyle>;
}

/** It stays hidden until I have rated the skill or asked, so that it cannot steer me. */
function meanWords(now: ScoringState, skill: PlacedSkill, whose: PickAthlete): string | undefined {
  const athlete = whose(now);
  if (!athlete || now.isPrivate) return undefined;
  const card = now.paintedCard(athlete.id);
  if (card.mine[skill.index] === undefined && now.revealedId !== athlete.id) return undefined;
  const coaches = card.coachCounts[skill.index];
  if (!now.view.hasAllRatings(now.setup.tryout.id)) return undefined;
  if (!coaches) return 'No ratings yet';
  const mean = card.means[skill.index];
  const result =
    mean === undefined
      ? chosenWords(skill, card)
      : `Average ${skill.skillKind === 'measure' ? ratingText(skill, mean) : formatAverage(mean)}`;
  return `${result} · ${countOf(coaches, 'coach', 'coaches')}`;
}

/** A skill's mean. It has its line before it shows, so that the chips below stay put. */
export function Mean({ scoring, skill, whose, style }: Props): ReactElement {
  const words = useAnswer(scoring, (now) => meanWords(now, skill, whose));
  return (
    <Text variant="caption" color="muted" numberOfLines={1} aria-hidden={!words} style={style}>
      {words ?? '\u00a0'}
    </Text>
  );
}

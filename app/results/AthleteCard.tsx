import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import { hasOwnList } from '@/core/reading/athletes';
import { isNamed } from '@/core/reading/names';
import type { PlacedSkill } from '@/core/reading/setup';
import {
  eventColumn,
  rankedByText,
  rankText,
  scoreColumn,
  scoreText,
  skillColumn,
} from '@/core/results/columns';
import { missingParts } from '@/core/results/coverage';
import type { AthleteResult, GroupResults } from '@/core/results/results';
import { givenWords } from '@/core/scoring/edits';
import { useAnswer } from '@/hooks/useAnswer';
import { heldSetup } from '../scoring/store/hooks';
import { jump } from '../scoring/store/place';
import type { ScoringStore } from '../scoring/store/store';
import { CardLine } from './CardLine';
import { CorrectDetails } from './CorrectDetails';
import { LeaveOutLink } from './LeaveOutLink';
import { OtherTryouts } from './OtherTryouts';
import { ABOUT_EVENING } from './RankByEvened';
import { useBasis, useResults } from './useResults';

interface Props {
  scoring: ScoringStore;
  athleteId: string;
  isOwner: boolean;
  /** Before another screen opens. */
  onLeave: () => void;
}

function whoGaveWhat({ byCoach }: AthleteResult, skill: PlacedSkill): string {
  const given = byCoach.map(({ coach, ratings, counted }) => {
    const rating = [...counted, ...ratings].find((one) => one.skill.id === skill.id);
    if (!rating) return undefined;
    return `${coach.displayName}:\u00a0${givenWords(rating)}${counted.includes(rating) ? '' : ' (left out)'}`;
  });
  return skill.skillKind === 'measure' ? given.filter(Boolean).join('\n') : joinFacts(...given);
}

function rankWords({ name, athletes }: GroupResults): string {
  const ranked = athletes.filter(({ plain }) => plain.rank).length;
  return `of ${ranked}${name && ` in ${name}`}`;
}

/** One athlete's results. Nothing here changes a rating. */
export function AthleteCard({ scoring, athleteId, isOwner, onLeave }: Props): ReactElement | null {
  const navigation = useNavigation();
  const setup = useAnswer(scoring, heldSetup);
  const { groups, coaches } = useResults(scoring);
  const [basis] = useBasis(scoring.tryoutId);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isTheirs = ({ athlete }: AthleteResult): boolean => athlete.id === athleteId;
  const group = groups.find(({ athletes }) => athletes.some(isTheirs));
  const result = group?.athletes.find(isTheirs);
  if (!group || !result) return null;

  const { athlete, card, byCoach } = result;
  const { rank } = result[basis];
  const rankedBy = rankedByText(setup, result, basis);
  const missing = missingParts(setup, card);
  const hasEvened = coaches.size > 1 && card.average !== undefined;
  const mayLeaveOut =
    isOwner && (coaches.size > 1 || byCoach.some(({ ratings, counted }) => ratings !== counted));
  const heard = byCoach.filter(({ note }) => note || mayLeaveOut);

  function score(): void {
    onLeave();
    jump(scoring, athleteId);
    navigation.navigate('Score');
  }

  function name(): void {
    onLeave();
    navigation.navigate('AthleteForm', { leagueId: scoring.view.id, athleteId });
  }

  return (
    <>
      <Text variant="small" color="muted">
        {joinFacts(
          athlete.bib && `Bib ${athlete.bib}`,
          athlete.ageGroup,
          !!athlete.birthYear && `Born ${athlete.birthYear}`,
          athlete.attendance === 'absent' && 'Absent',
          athlete.notes,
        )}
      </Text>
      {isOwner && !isNamed(athlete) && (
        <LinkButton title="Name or match this walk-up" onPress={name} />
      )}
      {isOwner && hasOwnList(setup.tryout) && (
        <LinkButton title="Correct bib or age group" onPress={() => setIsCorrecting(true)} />
      )}
      {isCorrecting && (
        <CorrectDetails
          leagueId={scoring.view.id}
          tryout={setup.tryout}
          athlete={athlete}
          onClose={() => setIsCorrecting(false)}
        />
      )}
      <View style={styles.figures}>
        <Figure caption={rank ? rankWords(group) : 'No rank'}>{rankText(rank)}</Figure>
        {setup.tryout.total && (
          <Figure caption="Total">{scoreColumn(setup, 'plain').text(result)}</Figure>
        )}
        <Figure caption="Average">{scoreText(card.average)}</Figure>
        {hasEvened && <Figure caption="Evened average">{scoreText(result.evened.average)}</Figure>}
      </View>
      {!!rankedBy && (
        <Text variant="caption" color="muted" center>
          {rankedBy}
        </Text>
      )}
      {card.isRatedByAnyone && missing.length > 0 && (
        <Notice tone="warning">
          {card.isPartial && 'A partial average. '}Missing: {missing.join(', ')}.
        </Notice>
      )}

      {setup.events.map((event) => (
        <View key={event.id}>
          <SectionLabel
            title={event.name}
            trailing={<Text variant="heading">{eventColumn(setup, event)?.text(result)}</Text>}
          />
          {event.skills.map((skill) => (
            <CardLine
              key={skill.id}
              title={skill.name}
              detail={whoGaveWhat(result, skill)}
              value={skillColumn(skill).text(result)}
            />
          ))}
        </View>
      ))}

      {heard.length > 0 && (
        <View>
          <SectionLabel title={mayLeaveOut ? 'Coaches and notes' : 'Notes'} />
          {heard.map(({ coach, note, ratings }) => (
            <CardLine key={coach.id} title={coach.displayName} detail={note?.text}>
              {mayLeaveOut && ratings.length > 0 && (
                <LeaveOutLink {...{ scoring, coach, athleteId }} />
              )}
            </CardLine>
          ))}
        </View>
      )}
      <OtherTryouts view={scoring.view} tryoutId={scoring.tryoutId} athleteId={athleteId} />
      {hasEvened && (
        <Text variant="small" color="muted">
          {ABOUT_EVENING}
        </Text>
      )}
      <LinkButton title="Open my ratings" onPress={score} />
    </>
  );
}

function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="title">{children}</Text>
      <Text variant="caption" center>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    flexBasis: 100,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
});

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
import { isJudgement } from '@/core/reading/ratings';
import type { PlacedSkill } from '@/core/reading/setup';
import {
  eventColumn,
  figureColumns,
  missedTryouts,
  rankedByText,
  rankText,
  skillColumn,
} from '@/core/results/columns';
import { missingParts } from '@/core/results/coverage';
import type { AthleteResult, GroupResults, Results } from '@/core/results/results';
import { givenWords } from '@/core/scoring/edits';
import { useAnswer } from '@/hooks/useAnswer';
import { heldSetup } from '../scoring/store/hooks';
import { jump } from '../scoring/store/place';
import type { ScoringStore } from '../scoring/store/store';
import { CardLine } from './CardLine';
import { CorrectDetails } from './CorrectDetails';
import { NoRanks, RatingsAge } from './Freshness';
import { LeaveOutLink } from './LeaveOutLink';
import { OtherTryouts } from './OtherTryouts';
import { isLack, useResults } from './useResults';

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
  const ranked = athletes.filter(({ rank }) => rank).length;
  return `of ${ranked}${name && ` in ${name}`}`;
}

/** One athlete's results. Nothing here changes a rating. */
export function AthleteCard({ scoring, athleteId, isOwner, onLeave }: Props): ReactElement | null {
  const navigation = useNavigation();
  const setup = useAnswer(scoring, heldSetup);
  const results = useResults(scoring.view, scoring.tryoutId);
  const athlete = useAnswer(scoring, (now) => now.find(athleteId));
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (!athlete) return null;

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
      {isLack(results) ? (
        <NoRanks lack={results} />
      ) : (
        <Ratings {...{ scoring, athleteId, isOwner, results }} />
      )}
      <OtherTryouts view={scoring.view} tryoutId={scoring.tryoutId} athleteId={athleteId} />
      <LinkButton title="Open my ratings" onPress={score} />
    </>
  );
}

function Ratings({
  scoring,
  athleteId,
  isOwner,
  results,
}: Omit<Props, 'onLeave'> & { results: Results }): ReactElement | null {
  const { setup, groups } = results;
  const isTheirs = ({ athlete }: AthleteResult): boolean => athlete.id === athleteId;
  const group = groups.find(({ athletes }) => athletes.some(isTheirs));
  const result = group?.athletes.find(isTheirs);
  const hasCoaches = useAnswer(scoring.view, () => scoring.view.members().length > 1);
  if (!group || !result) return null;

  const { card, byCoach, rank } = result;
  const rankedBy = rankedByText(results);
  const missing = card.isRatedByAnyone ? missingParts(setup, card) : [];
  const lacks = [...missedTryouts(results, result), ...missing];
  const noRank = card.average === undefined ? 'No rank' : 'Too few ratings for a rank';
  const mayLeaveOut = isOwner && hasCoaches;
  const heard = byCoach.filter(({ note }) => note || mayLeaveOut);

  return (
    <>
      <RatingsAge view={scoring.view} />
      <View style={styles.figures}>
        <Figure caption={rank ? rankWords(group) : noRank}>{rankText(rank)}</Figure>
        {figureColumns(results).map(({ id, title, text }) => (
          <Figure key={id} caption={title}>
            {text(result)}
          </Figure>
        ))}
      </View>
      {!!rankedBy && (
        <Text variant="caption" color="muted" center>
          Ranked by {rankedBy}
        </Text>
      )}
      {lacks.length > 0 && (
        <Notice tone="warning">
          {card.isPartial && 'A partial average. '}
          Missing: {lacks.join(', ')}.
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
              {mayLeaveOut && ratings.some(isJudgement) && (
                <LeaveOutLink {...{ scoring, coach, athleteId }} />
              )}
            </CardLine>
          ))}
        </View>
      )}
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

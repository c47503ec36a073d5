import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { Text } from '@/components/ui/Text';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { problem } from '@/core/protocol/errors';
import { joinFacts } from '@/core/text/phrases';
import type { ListedAthlete } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';
import { ageGroupsOf } from '@/core/scoring/ageGroups';
import { byName } from '@/core/scoring/athleteOrder';
import { useAnswer } from '@/hooks/useAnswer';
import { useRatings } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { athletesMatching } from '../athletes/search';
import { SearchedList } from '../athletes/SearchedList';
import type { ScreenProps } from '../navigation/routes';
import { badgeOf } from '../scoring/AthleteLine';
import { CheckInSheet } from './CheckInSheet';
import { ClashBanner } from './ClashBanner';
import { atDesk, isOnList, shownTurnout, turnoutOf } from './queries';
import { useCheckIn } from './useCheckIn';

const CLOSED = problem('tryout_closed').message;

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactElement {
  return <WithTryout {...route.params}>{(open) => <CheckIn {...open} />}</WithTryout>;
}

/** A search covers the whole league, since a child may turn up on the wrong day. */
function search(
  view: LeagueView,
  tryoutId: string,
  listed: readonly ListedAthlete[],
  query: string,
): ListedAthlete[] {
  const others = view.athletes().filter(({ id }) => !view.athleteIn(tryoutId, id));
  const withBibs = listed.flatMap(({ id }) => view.athleteIn(tryoutId, id) ?? []);
  return [...athletesMatching(withBibs, query), ...athletesMatching(others.sort(byName), query)];
}

function CheckIn({ view, isOwner, setup: { tryout } }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const tryoutId = tryout.id;
  const checkIn = useCheckIn(view, tryoutId);
  const reading = useAnswer(view, shownTurnout, view, tryoutId);
  const { athletes, here, absent, clashes } = reading;
  const [query, setQuery] = useState('');
  const [groupKey, setGroupKey] = useState('');
  const [openId, setOpenId] = useState('');
  const open = useAnswer(view, atDesk, view, tryoutId, openId);
  const isRated = useAnswer(view, () => !!view.scorecard(tryoutId, openId)?.isRatedByAnyone);
  const groups = useMemo(() => ageGroupsOf(athletes), [athletes]);
  const group = groups.find(({ key }) => key === groupKey);
  const inGroup = group?.athletes ?? athletes;
  const shown = useMemo(
    () => (query.trim() ? search(view, tryoutId, athletes, query) : inGroup),
    [view, tryoutId, athletes, inGroup, query],
  );
  const hasCheckIns = useAnswer(view, () => view.copy.hasMine(tryoutId));
  const ratings = useRatings(view, tryoutId);
  const isClosed = tryout.status === 'closed';
  const clashing = new Set(clashes.flat().map(({ id }) => id));

  function edit(id: string): void {
    if (isClosed) toast(CLOSED);
    else setOpenId(id);
  }

  function press(athlete: ListedAthlete): void {
    if (isClosed || (athlete.attendance === 'here' && athlete.bib)) edit(athlete.id);
    else
      checkIn([athlete], {
        attendance: 'here',
        bib: view.queries.ask(turnoutOf, view, tryoutId).desk.bibFor(athlete),
      });
  }

  function markRestAbsent(): void {
    const rest = inGroup
      .flatMap(({ id }) => view.athleteIn(tryoutId, id) ?? [])
      .filter(({ attendance }) => !attendance);
    if (rest.length > 0) checkIn(rest, { attendance: 'absent', isRest: true });
    else toast('Everyone is checked in, rated or absent.');
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Check-in"
          size="compact"
          subtitle={joinFacts(
            `${here} of ${athletes.length} here`,
            absent > 0 && `${absent} absent`,
            tryout.name,
          )}
          word="Here"
          onBack={navigation.goBack}
        />
      }
      banner={
        <>
          {groups.length > 1 && (
            <TabStrip
              label="Age group"
              tabs={[
                { value: '', title: 'All' },
                ...groups.map(({ key, name }) => ({ value: key, title: name })),
              ]}
              value={query.trim() ? '' : (group?.key ?? '')}
              onChange={(key) => {
                setQuery('');
                setGroupKey(key);
              }}
            />
          )}
          <SyncBanner />
          {isClosed && <Banner icon="lock" text={CLOSED} />}
          {!hasCheckIns && <Banner text="Earlier check-ins are not on this device yet." />}
        </>
      }
    >
      <SearchedList
        query={query}
        onQuery={setQuery}
        filterKey={groupKey}
        data={shown}
        renderItem={({ item: { id } }) => (
          <CheckInRow
            {...{ view, tryoutId, id }}
            isClashing={clashing.has(id)}
            onPress={press}
            onEdit={edit}
          />
        )}
        ListHeaderComponent={
          shown.length > 0 && !isClosed ? (
            <Text variant="small" color="muted" style={styles.row}>
              Tap a name to check them in and give them a bib.
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            title={query ? 'No matches' : 'Nobody is on the list'}
            message="For a walk-up, hand them a spare bib and key it in on the Score tab."
          />
        }
        ListFooterComponent={
          !query &&
          !isClosed &&
          ratings !== 'loading' &&
          here > 0 &&
          here + absent < athletes.length ? (
            <LinkButton
              icon="user-x"
              title={`Mark the rest ${group ? `of ${group.name} ` : ''}absent`}
              onPress={markRestAbsent}
            />
          ) : null
        }
      />
      {/* Under the list, so that a clash from another phone moves no name from under a finger. */}
      <ClashBanner {...{ view, clashes, isOwner }} onEdit={edit} />
      {open && (
        <CheckInSheet
          reading={reading}
          athlete={open}
          isRated={isRated}
          onClose={() => setOpenId('')}
          onSave={(edits) => {
            setOpenId('');
            checkIn([open], edits);
          }}
        />
      )}
    </Screen>
  );
}

interface RowProps {
  view: LeagueView;
  tryoutId: string;
  id: string;
  isClashing: boolean;
  onPress(athlete: ListedAthlete): void;
  onEdit(id: string): void;
}

function CheckInRow({
  view,
  tryoutId,
  id,
  isClashing,
  onPress,
  onEdit,
}: RowProps): ReactElement | null {
  const athlete = useAnswer(view, atDesk, view, tryoutId, id);
  const isListed = useAnswer(view, isOnList, view, tryoutId, id);
  if (!athlete) return null;
  const { bib, ageGroup, birthYear, attendance } = athlete;
  const name = fullName(athlete);
  const facts = joinFacts(
    ageGroup,
    !!birthYear && `Born ${birthYear}`,
    !isListed && 'Not on this list',
  );
  return (
    <Row
      title={name}
      subtitle={facts}
      description={joinFacts(attendance ?? 'Not here yet', bib && `Bib ${bib}`, facts)}
      badge={badgeOf(athlete)}
      trailing={
        attendance &&
        (attendance === 'here' ? <Pill text="Here" tone="success" /> : <Pill text="Absent" />)
      }
      actions={
        <IconButton
          icon="more-vertical"
          label={`Bib or absence: ${name}`}
          onPress={() => onEdit(id)}
        />
      }
      onPress={() => onPress(athlete)}
      style={styles.row}
    >
      {isClashing && (
        <Text variant="smallStrong" color="error">
          Bib {bib} clashes
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
});

import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IncompleteBanner } from '@/components/IncompleteBanner';
import { SyncBanner } from '@/components/SyncBanner';
import { StatusPill } from '@/components/pills';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TabStrip } from '@/components/ui/TabStrip';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { showDay } from '@/core/text/dates';
import { joinFacts } from '@/core/text/phrases';
import type { TryoutStatus } from '@/core/league/rows';
import { fullName } from '@/core/reading/names';
import { useAnswer } from '@/hooks/useAnswer';
import { useRatings } from '@/hooks/useLeague';
import { useSubmit } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useIsTurned, useIsWide } from '@/hooks/useWindow';
import { HiddenRatings } from '../deleted/HiddenRatings';
import type { ScreenProps } from '../navigation/routes';
import { AthleteCard } from '../results/AthleteCard';
import { CoachResults } from '../results/CoachResults';
import { NotFetched } from '../results/NotFetched';
import { ResultsList } from '../results/ResultsList';
import { useLastTryout, useScoringStore } from '../scoring/store/hooks';
import { WithStationSheet } from '../scoring/StationSheet';
import { AthleteList } from './AthleteList';
import { ClosingDialog } from './ClosingDialog';
import { isOnlyWatching, tabsOf, type Tab } from './listing';
import { PrivacySwitches } from './PrivacySwitches';
import { ListFooter, TryoutActions } from './TryoutActions';

export function TryoutScreen({ route }: ScreenProps<'Tryout'>): ReactElement {
  return (
    <WithTryout {...route.params}>
      {(open) => <Tryout key={route.params.tryoutId} {...open} />}
    </WithTryout>
  );
}

/** In a window lower than this, at the user's text size, the header gives its room to the list. */
const LOW_WINDOW = 760;

/** What lies over the screen. It is drawn apart from its button, which moves when a phone is turned. */
type Panel = 'closing' | 'coaches' | 'privacy' | { athleteId: string };

function Tryout({ view, league, isOwner, setup: { tryout } }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const address = { leagueId: league.id, tryoutId: tryout.id };
  const scoring = useScoringStore(view, tryout.id);
  const ratings = useRatings(view, tryout.id);
  const submit = useSubmit(league.id);
  const [panel, show] = useState<Panel>();
  const hide = (): void => show(undefined);
  const carded = useAnswer(scoring, (now) =>
    typeof panel === 'object' && !now.isPrivate ? now.find(panel.athleteId) : undefined,
  );

  const isLoading = ratings === 'loading';
  const tabs = useAnswer(scoring, tabsOf, isLoading);
  const isWatching = useAnswer(scoring, isOnlyWatching, isLoading) && tryout.status === 'open';
  const [chosenTabs, chooseTab] = useState<Partial<Record<TryoutStatus, Tab>>>({});
  const wanted = chosenTabs[tryout.status] ?? (isWatching && 'everyone');
  const tab = (tabs.find(({ value }) => value === wanted) ?? tabs[0]!).value;
  const { height, fontScale } = useWindowDimensions();
  const isLow = height / fontScale < LOW_WINDOW;
  const isSideways = useIsTurned();
  const isTable = useIsWide() && !isSideways && tab === 'results';

  const [, setLast] = useLastTryout();
  const isFocused = useIsFocused();
  const becomeLast = useEffectEvent(() => setLast(address));
  useEffect(() => {
    if (isFocused) becomeLast();
  }, [isFocused]);

  function setStatus(status: TryoutStatus): void {
    hide();
    guardTouches();
    submit([{ entity: 'tryout', op: 'upsert', payload: { id: tryout.id, status } }]);
  }

  const onShowCoaches = (): void => show('coaches');
  const actions = {
    ...{ scoring, isOwner, onShowCoaches },
    showsResults: tab === 'results',
    onOpen: () => setStatus('open'),
    onClose: () => show('closing'),
    onShowPrivacy: () => show('privacy'),
  };
  const shared = {
    scoring,
    onShowCard: (athleteId: string) => show({ athleteId }),
    top: <TryoutActions {...actions} />,
  };

  return (
    <Screen
      scroll={false}
      wide={isSideways || isTable}
      header={
        <Header
          title={tryout.name}
          size={isLow ? 'compact' : 'short'}
          subtitle={joinFacts(showDay(tryout.date), !isLow && league.name)}
          word={isLow ? undefined : 'Tryout'}
          leading={!isLow && <StatusPill status={tryout.status} />}
          onBack={() => navigation.dispatch(StackActions.popTo('League', { leagueId: league.id }))}
          actions={
            <>
              {tryout.status !== 'closed' && (
                <CaptionButton
                  icon="user-check"
                  style={styles.action}
                  title="Check in"
                  onPress={() => navigation.navigate('CheckIn', address)}
                />
              )}
              <CaptionButton
                icon="share"
                style={styles.action}
                title="Export"
                label="Export CSV"
                onPress={() => navigation.navigate('Export', address)}
              />
              {isOwner && (
                <CaptionButton
                  title="Edit"
                  icon="edit-2"
                  label="Edit tryout"
                  onPress={() => navigation.navigate('TryoutEditor', address)}
                />
              )}
            </>
          }
        />
      }
      banner={
        <>
          <TabStrip
            label="Show"
            tabs={tabs}
            value={tab}
            onChange={(next) => chooseTab({ [tryout.status]: next })}
          />
          <SyncBanner />
          {ratings === 'arriving' && <IncompleteBanner view={view} tryoutId={tryout.id} />}
          <HiddenRatings view={view} tryoutId={tryout.id} />
        </>
      }
    >
      {ratings === 'absent' ? (
        <NotFetched />
      ) : isLoading ? (
        <Loading />
      ) : tab === 'results' ? (
        <ResultsList {...shared} {...{ isOwner, isTable, onShowCoaches }} />
      ) : (
        <WithStationSheet scoring={scoring}>
          <AthleteList
            {...shared}
            filter={tab}
            isSideways={isSideways}
            bottom={isOwner && tryout.status === 'open' && <ListFooter {...actions} />}
          />
        </WithStationSheet>
      )}
      {panel === 'closing' && (
        <ClosingDialog scoring={scoring} onConfirm={() => setStatus('closed')} onCancel={hide} />
      )}
      <Sheet title="Coaches" visible={panel === 'coaches'} onClose={hide}>
        <CoachResults scoring={scoring} />
      </Sheet>
      <Sheet title="Privacy" visible={panel === 'privacy'} onClose={hide}>
        <PrivacySwitches scoring={scoring} />
      </Sheet>
      {carded && (
        <Sheet titleIsName title={fullName(carded)} onClose={hide}>
          <AthleteCard {...{ scoring, isOwner }} athleteId={carded.id} onLeave={hide} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { width: 56 } });

import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IncompleteBanner } from '@/components/IncompleteBanner';
import { SyncBanner } from '@/components/SyncBanner';
import { StatusPill } from '@/components/pills';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TabStrip } from '@/components/ui/TabStrip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { space } from '@/constants/layout';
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
import { TABS, type Tab } from './listing';
import { ChooseAthletes, TryoutActions } from './TryoutActions';

export function TryoutScreen({ route }: ScreenProps<'Tryout'>): ReactElement {
  return (
    <WithTryout {...route.params}>
      {(open) => <Tryout key={route.params.tryoutId} {...open} />}
    </WithTryout>
  );
}

/** What lies over the screen. It is drawn apart from its button, which moves when a phone is turned. */
type Panel = 'closing' | 'coaches' | { athleteId: string };

function Tryout({ view, league, isOwner, setup: { tryout } }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const address = { leagueId: league.id, tryoutId: tryout.id };
  const scoring = useScoringStore(view, tryout.id);
  const ratings = useRatings(view, tryout.id);
  const submit = useSubmit(league.id);
  const [panel, show] = useState<Panel>();
  const hide = (): void => show(undefined);
  const carded = useAnswer(scoring, (now) =>
    typeof panel === 'object' ? now.find(panel.athleteId) : undefined,
  );

  const tabs = TABS[tryout.status];
  const [chosenTabs, chooseTab] = useState<Partial<Record<TryoutStatus, Tab>>>({});
  const tab = chosenTabs[tryout.status] ?? tabs[0]!.value;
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
  const shared = {
    scoring,
    isOwner,
    onShowCard: (athleteId: string) => show({ athleteId }),
    top: (
      <TryoutActions
        {...{ scoring, isOwner, onShowCoaches }}
        showsResults={tab === 'results'}
        onOpen={() => setStatus('open')}
        onClose={() => show('closing')}
      />
    ),
  };

  return (
    <Screen
      scroll={false}
      wide={isSideways || isTable}
      header={
        <Header
          title={tryout.name}
          subtitle={joinFacts(showDay(tryout.date), league.name)}
          word="Tryout"
          leading={<StatusPill status={tryout.status} />}
          onBack={() => navigation.dispatch(StackActions.popTo('League', { leagueId: league.id }))}
          actions={
            <>
              {tryout.status !== 'closed' && (
                <HeaderLink
                  title="Check in"
                  onPress={() => navigation.navigate('CheckIn', address)}
                />
              )}
              <HeaderLink
                title="Export"
                label="Export CSV"
                onPress={() => navigation.navigate('Export', address)}
              />
              {isOwner && (
                <IconButton
                  icon="edit-2"
                  label="Edit tryout"
                  color="white"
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
      ) : ratings === 'loading' ? (
        <Loading />
      ) : tab === 'results' ? (
        <ResultsList {...shared} {...{ isTable, onShowCoaches }} />
      ) : (
        <WithStationSheet scoring={scoring}>
          <AthleteList
            {...shared}
            filter={tab}
            isSideways={isSideways}
            bottom={
              isOwner &&
              tryout.status === 'open' &&
              tab === 'all' && <ChooseAthletes scoring={scoring} />
            }
          />
        </WithStationSheet>
      )}
      {panel === 'closing' && (
        <ClosingDialog scoring={scoring} onConfirm={() => setStatus('closed')} onCancel={hide} />
      )}
      <Sheet title="Coaches" visible={panel === 'coaches'} onClose={hide}>
        <CoachResults scoring={scoring} />
      </Sheet>
      {carded && (
        <Sheet titleIsName title={fullName(carded)} onClose={hide}>
          <AthleteCard {...{ scoring, isOwner }} athleteId={carded.id} onLeave={hide} />
        </Sheet>
      )}
    </Screen>
  );
}

const SMALL_PHONE = 360;

interface LinkProps {
  title: string;
  label?: string;
  onPress: () => void;
}

function HeaderLink({ title, label = title, onPress }: LinkProps): ReactElement {
  const paddingRight = useWindowDimensions().width < SMALL_PHONE ? space.md : space.xl;
  return (
    <Tappable label={label} onPress={onPress} style={[styles.link, { paddingRight }]}>
      <Text variant="heading" color="white" maxFontSizeMultiplier={1}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingTop: 2 },
});

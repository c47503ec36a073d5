import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { StatusPill } from '@/components/StatusPill';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { showDay } from '@/core/dates';
import { joinFacts } from '@/core/facts';
import type { ScreenProps } from '../navigation/routes';
import { useLastTryout, useScoringStore } from '../scoring/store/hooks';
import { WithStationSheet } from '../scoring/StationSheet';
import { AthleteList } from './AthleteList';
import { FILTERS, type Filter } from './listing';
import { TryoutActions } from './TryoutActions';
import { useIsTurned } from './useIsTurned';
import { useStatusChanges } from './useStatusChanges';

export function TryoutScreen({ route }: ScreenProps<'Tryout'>): ReactElement {
  return (
    <WithTryout {...route.params}>
      {(open) => <Tryout key={route.params.tryoutId} {...open} />}
    </WithTryout>
  );
}

function Tryout({ view, league, isOwner, setup }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const { tryout } = setup;
  const address = { leagueId: league.id, tryoutId: tryout.id };
  const scoring = useScoringStore(view, tryout.id);
  const [filter, setFilter] = useState<Filter>('all');

  const { changes, overlays } = useStatusChanges(view, tryout.id);
  const isSideways = useIsTurned();
  const [, setLast] = useLastTryout();
  const isFocused = useIsFocused();
  const becomeLast = useEffectEvent(() => setLast(address));
  useEffect(() => {
    if (isFocused) becomeLast();
  }, [isFocused]);

  const onExport = (): void => navigation.navigate('Export', address);

  return (
    <Screen
      scroll={false}
      wide={isSideways}
      header={
        <Header
          title={tryout.name}
          subtitle={joinFacts(showDay(tryout.date), league.name)}
          word="Tryout"
          leading={<StatusPill status={tryout.status} />}
          onBack={() => navigation.dispatch(StackActions.popTo('League', { leagueId: league.id }))}
          actions={
            <>
              {tryout.status !== 'closed' && <ExportAction onPress={onExport} />}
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
          <TabStrip label="Show" tabs={FILTERS} value={filter} onChange={setFilter} />
          <SyncBanner />
        </>
      }
    >
      <WithStationSheet scoring={scoring}>
        <AthleteList
          scoring={scoring}
          filter={filter}
          isSideways={isSideways}
          top={<TryoutActions {...{ view, tryout, isOwner, changes, onExport }} />}
        />
      </WithStationSheet>
      {overlays}
    </Screen>
  );
}

/** Until the tryout is closed, when exporting becomes its main button. */
function ExportAction({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Tappable label="Export CSV" onPress={onPress} style={styles.export}>
      <Text variant="heading" color="white" maxFontSizeMultiplier={1.2}>
        Export
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  export: {
    justifyContent: 'center',
    paddingTop: 2,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
});

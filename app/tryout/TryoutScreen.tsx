import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { StatusPill } from '@/components/StatusPill';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { showDay } from '@/core/dates';
import { joinFacts } from '@/core/facts';
import type { ScreenProps } from '../navigation/routes';
import { useLastTryout, useScorePad } from '../scoring/pad/usePad';
import { AthleteList } from './AthleteList';
import { FILTERS, type Filter } from './listing';
import { TryoutActions } from './TryoutActions';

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
  const pad = useScorePad(view, tryout.id);
  const [filter, setFilter] = useState<Filter>('all');

  const [, setLast] = useLastTryout();
  const isFocused = useIsFocused();
  const becomeLast = useEffectEvent(() => setLast(address));
  useEffect(() => {
    if (isFocused) becomeLast();
  }, [isFocused]);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={tryout.name}
          subtitle={joinFacts(showDay(tryout.date), league.name)}
          word="Tryout"
          leading={<StatusPill status={tryout.status} />}
          onBack={() => navigation.dispatch(StackActions.popTo('League', { leagueId: league.id }))}
          actions={
            isOwner && (
              <IconButton
                icon="edit-2"
                label="Edit tryout"
                color="white"
                onPress={() => navigation.navigate('TryoutEditor', address)}
              />
            )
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
      <AthleteList
        pad={pad}
        filter={filter}
        top={<TryoutActions view={view} tryout={tryout} isOwner={isOwner} />}
      />
    </Screen>
  );
}

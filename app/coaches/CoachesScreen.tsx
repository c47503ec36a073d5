import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { WithLeague } from '@/components/WithLeague';
import type { ScreenProps } from '../navigation/routes';
import { Invites } from './Invites';
import { Members } from './Members';

export function CoachesScreen({ route }: ScreenProps<'Coaches'>): ReactElement {
  const navigation = useNavigation();
  return (
    <WithLeague leagueId={route.params.leagueId}>
      {(open) => (
        <Screen
          header={
            <Header
              title="Coaches"
              subtitle={open.league.name}
              word="Staff"
              onBack={() => navigation.goBack()}
            />
          }
          banner={<SyncBanner />}
        >
          {open.isOwner && <Invites league={open.league} />}
          <Members {...open} />
        </Screen>
      )}
    </WithLeague>
  );
}

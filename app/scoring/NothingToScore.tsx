import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnswer } from '@/hooks/useAnswer';
import { useShowList } from '../navigation/useShowList';
import type { ScoringStore } from './store/store';

interface Props {
  scoring: ScoringStore;
  missing: 'athletes' | 'skills';
}

export function NothingToScore({ scoring, missing }: Props): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const isOwner = useAnswer(scoring.view, () => scoring.view.role() === 'owner');
  const leagueId = scoring.view.id;
  const { tryoutId } = scoring;
  const advice = missing === 'skills' ? 'Add at least one skill' : 'Add or import the roster';

  return (
    <EmptyState
      icon={missing === 'skills' ? 'list' : 'users'}
      title={`No ${missing} yet`}
      message={isOwner ? `${advice} to start scoring.` : 'The league’s owner has yet to add them.'}
    >
      {isOwner &&
        (missing === 'skills' ? (
          <Button
            title="Add skills"
            onPress={() => navigation.navigate('TryoutEditor', { leagueId, tryoutId })}
          />
        ) : (
          <Button title="Add athletes" onPress={() => showList('Athletes', { leagueId })} />
        ))}
    </EmptyState>
  );
}

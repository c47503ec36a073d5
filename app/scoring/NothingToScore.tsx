import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShowList } from '../navigation/useShowList';
import type { ScorePad } from './pad/scorePad';
import { usePad } from './pad/usePad';

interface Props {
  pad: ScorePad;
  missing: 'athletes' | 'skills';
}

export function NothingToScore({ pad, missing }: Props): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const isOwner = usePad(pad, ({ view }) => view.role() === 'owner');
  const leagueId = pad.view.id;
  const { tryoutId } = pad;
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

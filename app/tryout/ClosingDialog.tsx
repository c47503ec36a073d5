import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/core/text/phrases';
import { missedAStation } from '@/core/results/coverage';
import { useFigures } from '../scoring/store/hooks';
import type { ScoringStore } from '../scoring/store/store';
import { CoachTallies } from './CoachTallies';

interface Props {
  scoring: ScoringStore;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClosingDialog({ scoring, ...answers }: Props): ReactElement {
  const { setup, roster, card } = useFigures(scoring);
  const missed = roster.filter(missedAStation(setup, card)).length;
  return (
    <Dialog
      title="Close this tryout?"
      message="Nobody can rate after this. Ratings made before now still count when they arrive, and you can reopen it."
      confirmLabel="Close tryout"
      {...answers}
    >
      {missed > 0 && <Notice tone="warning">{countOf(missed, 'athlete')} missed a station.</Notice>}
      <CoachTallies scoring={scoring} />
    </Dialog>
  );
}

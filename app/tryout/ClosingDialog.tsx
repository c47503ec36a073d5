import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/core/text/phrases';
import { missedAStation, requiredEvents } from '@/core/results/coverage';
import { useAnswer } from '@/hooks/useAnswer';
import { afterPaint } from '@/sync/view/queries';
import type { ScoringStore, ScoringState } from '../scoring/store/store';
import { CoachTallies } from '../results/CoachTallies';

const missedCount = afterPaint(
  ({ setup, roster, card }: ScoringState) => roster.filter(missedAStation(setup, card)).length,
);

interface Props {
  scoring: ScoringStore;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClosingDialog({ scoring, ...answers }: Props): ReactElement {
  const missed = useAnswer(scoring, missedCount);
  const hasStations = useAnswer(scoring, (now) => requiredEvents(now.setup).length > 1);
  return (
    <Dialog
      title="Close this tryout?"
      message="Nobody can rate after this. Ratings made before now still count when they arrive, and you can reopen it."
      confirmLabel="Close tryout"
      {...answers}
    >
      {missed > 0 && (
        <Notice tone="warning">
          {countOf(missed, 'athlete')} {hasStations ? 'missed a station' : 'got no rating'}.
        </Notice>
      )}
      <CoachTallies scoring={scoring} />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/context/toasts';
import type { LeagueState } from '@/core/league/state';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { useStoredRatings } from '@/hooks/useLeague';
import { usePreference } from '@/hooks/usePreference';
import { useSubmitWithWarning } from '@/hooks/useClosedRanks';
import { guardTouches } from '@/hooks/useTouchGuard';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';
import { surprisesIn, tryoutIdsToCount, undoing } from './surprises';
import { useRestore } from './useRestore';
import { surpriseWords } from './words';

interface Props {
  view: LeagueView;
  /** Leaves out what does not touch this tryout. */
  tryoutId?: string;
}

/** Tells the owner when an edit hides more ratings than they were shown, and offers to undo it. */
export function HiddenRatings(props: Props): ReactElement | null {
  const isOwner = useAnswer(props.view, () => props.view.role() === 'owner');
  return isOwner ? <NextSurprise {...props} /> : null;
}

const surprises = afterPaint(surprisesIn);
const toCount = afterPaint((state: LeagueState, tryoutId?: string) =>
  tryoutId ? [tryoutId] : tryoutIdsToCount(state),
);

/** One at a time, so that many cannot fill the screen. A dismissed one returns if its count grows. */
function NextSurprise({ view, tryoutId }: Props): ReactElement | null {
  const submit = useSubmitWithWarning(view.id);
  const restore = useRestore(view);
  const toast = useToast();
  const tryoutIds = useAnswer(view, toCount, tryoutId);
  useStoredRatings(view, tryoutIds);
  const [dismissed, setDismissed] = usePreference<Record<string, number>>('hiddenRatings');
  const all = useAnswer(view, surprises, tryoutId);
  const [surprise, ...later] = all.filter(({ id, hidden }) => hidden > (dismissed?.[id] ?? 0));
  if (!surprise) return null;
  const { id, row, hidden, rescale } = surprise;
  const change = undoing(surprise);

  async function undo(): Promise<void> {
    guardTouches();
    const question = { title: 'Bring them back?', confirmLabel: 'Bring back' };
    if (await (row.deleted ? restore(row, question) : submit([change], question)))
      toast(`${countOf(hidden, 'rating')} brought back`, 'success');
  }

  return (
    <Banner
      text={surpriseWords(surprise) + (later.length > 0 ? ` (1 of ${later.length + 1})` : '')}
      action={
        rescale?.canUndo === false
          ? undefined
          : { title: rescale ? 'Undo change' : 'Restore', onPress: undo }
      }
      onDismiss={() => setDismissed({ ...dismissed, [id]: hidden })}
    />
  );
}

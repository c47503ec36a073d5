import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { useConfirm } from '@/context/dialogs';
import { useToast } from '@/context/toasts';
import { hasOwnList } from '@/core/reading/athletes';
import { countOf } from '@/core/text/phrases';
import { missingBibs } from '@/core/scoring/bibs';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { afterPaint } from '@/sync/view/queries';
import type { ScoringState, ScoringStore } from './store/store';

/** Once a tryout has closed, the roster's bibs no longer reach it. */
function bibsToGive({ view, setup, roster }: ScoringState): ReturnType<typeof missingBibs> {
  const mayNumber = view.role() === 'owner' && !hasOwnList(setup.tryout);
  return mayNumber ? missingBibs(view.athletes(), roster) : [];
}

const unnumbered = afterPaint((now: ScoringState) => bibsToGive(now).length);

/** Lets the owner give a bib to every athlete who has none. Shows nothing if all have one. */
export function NumberAthletes({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const without = useAnswer(scoring, unnumbered);
  const submit = useSubmit(scoring.view.id);
  const confirm = useConfirm();
  const toast = useToast();
  if (without === 0) return null;

  async function number(): Promise<void> {
    const agreed = await confirm({
      title: `Number ${countOf(without, 'athlete')}?`,
      message: `Bibs start at ${bibsToGive(scoring.now)[0]?.bib} and follow the order of last names. Athletes who have a bib keep it.`,
      confirmLabel: 'Number athletes',
    });
    if (!agreed) return;
    // The roster may have changed while the question was open.
    const bibs = bibsToGive(scoring.now);
    if (submit(bibs.map((payload) => ({ entity: 'athlete', op: 'upsert', payload })))) {
      toast(`${countOf(bibs.length, 'athlete')} numbered`, 'success');
    }
  }

  return (
    <LinkButton
      icon="hash"
      title={`Number ${countOf(without, 'athlete')} without a bib`}
      onPress={() => void number()}
    />
  );
}

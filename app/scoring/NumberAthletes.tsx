import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { useConfirm } from '@/context/dialogs';
import { useToast } from '@/context/toasts';
import { athletesOf } from '@/core/reading/athletes';
import { countOf } from '@/core/text/phrases';
import { missingBibs, needsBib } from '@/core/scoring/bibs';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

/** Lets the owner give a bib to every athlete who has none. Shows nothing if all have one. */
export function NumberAthletes({ view }: { view: LeagueView }): ReactElement | null {
  const isOwner = useAnswer(view, () => view.role() === 'owner');
  const athletes = useAnswer(view, athletesOf);
  const submit = useSubmit(view.id);
  const confirm = useConfirm();
  const toast = useToast();
  const without = athletes.filter(needsBib).length;
  if (!isOwner || without === 0) return null;

  async function number(): Promise<void> {
    const agreed = await confirm({
      title: `Number ${countOf(without, 'athlete')}?`,
      message: `Bibs start at ${missingBibs(athletes)[0]!.bib} and follow the order of last names. Athletes who have a bib keep it.`,
      confirmLabel: 'Number athletes',
    });
    if (!agreed) return;
    // The roster may have changed while the question was open.
    const bibs = missingBibs(view.athletes());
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

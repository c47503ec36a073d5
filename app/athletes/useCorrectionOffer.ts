import { useConfirm } from '@/context/dialogs';
import { KEPT_FIELDS, type KeptDetails } from '@/core/fields/athlete';
import { namesOf } from '@/core/fields/field';
import type { FieldEdits } from '@/core/league/stamps';
import { hasOwnList } from '@/core/reading/athletes';
import { joinFacts } from '@/core/text/phrases';
import type { LeagueView } from '@/sync/view/leagueView';
import { useListing } from './useListing';

/** Returns a function to call after a roster edit. It offers to correct the latest closed tryout too. */
export function useCorrectionOffer(
  view: LeagueView,
): (athleteId: string, edits: FieldEdits<KeptDetails>) => Promise<void> {
  const confirm = useConfirm();
  const list = useListing(view.id);

  return async (athleteId, edits) => {
    const edited = namesOf(KEPT_FIELDS).filter((name) => name in edits);
    const latest = view
      .tryouts()
      .filter((tryout) => hasOwnList(tryout) && view.athleteIn(tryout.id, athleteId))
      .sort((a, b) => a.stamps.list![0] - b.stamps.list![0])
      .at(-1);
    if (!latest || edited.length === 0) return;
    await view.copy.open(latest.id);
    const listed = view.athleteIn(latest.id, athleteId);
    // Until an old tryout has been fetched, what it kept is not known.
    const isKnown = view.copy.hasMine(latest.id);
    const stale = edited.filter(
      (name) => !isKnown || listed?.[name] !== (edits[name] ?? undefined),
    );
    if (!listed || stale.length === 0) return;

    const kept = stale.map((name) => `${KEPT_FIELDS[name].label}: ${listed[name] ?? 'none'}`);
    const isAgreed = await confirm({
      title: 'Correct the last tryout too?',
      message: `Closed tryouts keep the details that they had. ${
        isKnown ? `${latest.name} has “${joinFacts(...kept)}”.` : `The last was ${latest.name}.`
      } Correct it only if that was a mistake, since its ranks may change.`,
      confirmLabel: 'Correct it',
      cancelLabel: 'Leave it',
    });
    const line = Object.fromEntries(stale.map((name) => [name, edits[name]]));
    if (isAgreed) list(latest.id, [{ ...line, athleteId }], `${latest.name} corrected`);
  };
}

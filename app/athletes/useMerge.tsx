import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/context/dialogs';
import type { NewChange } from '@/core/changes/change';
import { fullName, isNamed } from '@/core/reading/names';
import {
  differencesOf,
  merging,
  ratedTwice,
  type Difference,
  type Pair,
  type Picked,
} from '@/core/roster/merging';
import { countOf } from '@/core/text/phrases';
import { closedRanksWarning, loadStoredRatings } from '@/hooks/useClosedRanks';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';
import { useCorrectionOffer } from './useCorrectionOffer';

function outcomeOf(view: LeagueView, pairs: readonly Pair[]): string {
  if (pairs.length > 1) return `${pairs.length} doubles merged`;
  const { extra, kept } = pairs[0]!;
  const name = fullName(view.athlete(kept.id) ?? kept);
  return extra.walkUp && isNamed(kept) ? `#${extra.walkUp.bib} is ${name}` : `Merged into ${name}`;
}

/** Which of two values a merged child keeps. */
function DetailChoice(props: Difference & { onPick(isExtra: boolean): void }): ReactElement {
  const [picked, setPicked] = useState(props.kept);
  return (
    <View>
      <Text variant="smallStrong">{props.label}</Text>
      <OptionGroup label={props.label}>
        {[props.kept, props.extra].map((value) => (
          <Option
            key={value}
            title={value}
            checked={value === picked}
            onPress={() => {
              setPicked(value);
              props.onPick(value === props.extra);
            }}
          />
        ))}
      </OptionGroup>
    </View>
  );
}

/**
 * Returns a function that merges athletes, offers Undo in a toast, and says whether it did. It asks
 * only when there is something to pick or to know. `edits` are saved with the merge.
 */
export function useMerge(
  view: LeagueView,
): (pairs: readonly Pair[], edits?: readonly NewChange[]) => Promise<boolean> {
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  const confirm = useConfirm();
  const offerCorrection = useCorrectionOffer(view);

  return async (pairs, edits = []) => {
    await loadStoredRatings(view);
    const picks = new Set<Difference>();
    const picked = (): Picked => Object.assign({}, ...[...picks].map((pick) => pick.picked));
    const changes = (): NewChange[] =>
      edits.concat(pairs.map(({ extra, kept }) => merging(extra.id, kept.id, picked())));
    const differences = pairs.length === 1 ? differencesOf(pairs[0]!) : [];
    const twice = pairs.reduce((sum, pair) => sum + view.read(ratedTwice, pair), 0);
    const message = [
      twice > 0 &&
        `A coach rated the same skill for both ${countOf(twice, 'time')}. The later rating counts.`,
      closedRanksWarning(view, changes()),
      differences.length > 0 && 'Their details differ. Choose which to keep.',
    ]
      .filter(Boolean)
      .join(' ');
    const children = differences.map((one) => (
      <DetailChoice
        key={one.label}
        {...one}
        onPick={(isExtra) => (isExtra ? picks.add(one) : picks.delete(one))}
      />
    ));
    const question = { title: 'Merge them?', message, children, confirmLabel: 'Merge' };
    if ((message && !(await confirm(question))) || !submit(changes())) return false;
    const undo = pairs.map(({ extra }) => merging(extra.id, null));
    offerUndo(outcomeOf(view, pairs), undo);
    await offerCorrection(pairs[0]!.kept.id, picked());
    return true;
  };
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { space } from '@/constants/layout';
import { parseDecimal } from '@/core/editing/decimal';
import { LIMITS } from '@/core/fields/limits';
import { SHARE_RULE } from '@/core/fields/setup';
import type { TryoutRow } from '@/core/league/rows';
import { showDay } from '@/core/text/dates';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

const EQUAL_WEIGHT = '50';

const isWeight = (weight: number): boolean => weight > 0 && weight <= LIMITS.weight;

interface Props {
  view: LeagueView;
  tryout: TryoutRow;
  onClose: () => void;
}

/** Chooses the other tryouts that count towards this one's ranks, and the weight of each. */
export function CombineTryouts({ view, tryout, onClose }: Props): ReactElement {
  const submit = useSubmit(view.id);
  const others = useAnswer(view, () => view.tryouts())
    .filter(({ id }) => id !== tryout.id)
    .sort((a, b) => b.date.localeCompare(a.date));
  const [weights, setWeights] = useState<Record<string, string | undefined>>({
    [tryout.id]: EQUAL_WEIGHT,
    ...Object.fromEntries(tryout.combine?.map((one) => [one.tryoutId, `${one.weight}`]) ?? []),
  });
  const chosen = [tryout, ...others]
    .filter(({ id }) => weights[id] !== undefined)
    .map(({ id }) => ({ tryoutId: id, weight: parseDecimal(weights[id]!) }))
    .reverse();
  const combine = chosen.length > 1 ? chosen : null;

  return (
    <Dialog
      title="Combine tryouts"
      message="Choose the other tryouts that count towards these ranks. A child who missed one is ranked by the rest."
      confirmLabel="Save"
      confirmDisabled={combine?.some(({ weight }) => !isWeight(weight))}
      onConfirm={() =>
        submit([{ entity: 'tryout', op: 'upsert', payload: { id: tryout.id, combine } }]) &&
        onClose()
      }
      onCancel={onClose}
    >
      {[tryout, ...others].map(({ id, name, date }) => {
        const weight = weights[id];
        const set = (text?: string): void => setWeights({ ...weights, [id]: text });
        return (
          <View key={id} style={styles.tryout}>
            {id !== tryout.id && (
              <Choice
                kind="checkbox"
                title={name}
                description={showDay(date)}
                checked={weight !== undefined}
                onPress={() => set(weight === undefined ? EQUAL_WEIGHT : undefined)}
              />
            )}
            {combine && weight !== undefined && (
              <Field
                label={`Weight of ${name}`}
                error={isWeight(parseDecimal(weight)) ? undefined : SHARE_RULE}
                inputMode="decimal"
                selectTextOnFocus
                value={weight}
                onChangeText={set}
              />
            )}
          </View>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({ tryout: { gap: space.xs } });

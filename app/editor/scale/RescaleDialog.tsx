import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { EarlierRatings } from '@/core/editing/bands';
import type { RatingsShown } from '@/core/editing/draft';
import { mostShifted, outlookOf, withChoice, type Rescale } from '@/core/editing/rescales';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf } from '@/core/text/phrases';
import { scaleChips } from '@/core/scoring/chips';
import { convertValue } from '@/core/skills/scale';
import { useAnswer } from '@/hooks/useAnswer';
import { useEditor } from '../editor';
import { Unsynced } from '../Unsynced';

const fromName = ({ from, fromWords }: Rescale): string => scaleName(from, fromWords);
const toName = ({ to, toWords }: Rescale): string => scaleName(to, toWords);

interface Props {
  rescales: readonly Rescale[];
  onConfirm: (ratingsShown: RatingsShown) => void;
  onCancel: () => void;
}

/** Asks, for each scale that a save changes, what becomes of its ratings. */
export function RescaleDialog({ rescales, onConfirm, onCancel }: Props): ReactElement {
  const shown = useAnswer(useEditor().view, outlookOf, rescales);
  return (
    <Dialog
      title="Change the scale?"
      message={`${countOf(shown.values.length, 'rating')} so far. You can undo this.`}
      confirmLabel="Change scale"
      danger={shown.cleared > 0}
      onConfirm={() => onConfirm(shown.clearedBy)}
      onCancel={onCancel}
    >
      {rescales.map((rescale) => (
        <Question key={rescale.row.id} rescale={rescale} />
      ))}
      <Unsynced>
        Ratings that a coach has not yet synced follow the same choice when they arrive.
      </Unsynced>
    </Dialog>
  );
}

function Question({ rescale }: { rescale: Rescale }): ReactElement {
  const { view, edit } = useEditor();
  const { row, choice, reverses } = rescale;
  const name = row.kind === 'tryout' ? 'The tryout' : row.name;
  const { values, cleared } = useAnswer(view, (state) => outlookOf(state, [rescale], 'clear'));
  const undoing = useAnswer(view, (state) => reverses && outlookOf(state, [rescale], 'undo'));

  const option = (value: EarlierRatings, title: string, description: string): ReactElement => (
    <Choice
      {...{ title, description }}
      checked={choice === value}
      onPress={() => edit((draft) => withChoice(draft, rescale, value))}
    />
  );

  return (
    <>
      <Text variant="strong">{`${name}: from ${fromName(rescale)} to ${toName(rescale)}.`}</Text>
      <View role="radiogroup" aria-label={`Earlier ratings: ${name}`} style={styles.choices}>
        {undoing &&
          option(
            'undo',
            'Undo the last change',
            `Earlier ratings get their exact values back: ${undoing.returned} brought back, ${undoing.cleared} cleared`,
          )}
        {option(
          'clear',
          'Keep the values that fit',
          `${countOf(values.length - cleared, 'rating')} kept, ${cleared} cleared`,
        )}
        {option(
          'convert',
          'Convert to the new scale',
          `${countOf(values.length, 'rating')} converted, none cleared`,
        )}
      </View>
      {choice !== 'undo' && <Steps rescale={rescale} values={values} />}
    </>
  );
}

function Steps({ rescale, values }: { rescale: Rescale; values: readonly number[] }): ReactElement {
  const { from, to, fromWords, toWords, choice } = rescale;
  const keeps = choice === 'clear';
  const chips = scaleChips(from, fromWords);
  const after = (step: number): string | undefined =>
    scaleChips(to, toWords).find(({ value }) => value === step)?.label;
  const shifted = keeps && chips.find(({ value }) => value === mostShifted(from, to));
  return (
    <>
      {shifted && (
        <Notice tone="warning">
          {`Kept values change meaning: ${shifted.label} ${after(shifted.value) === shifted.label ? 'stays' : 'becomes'} ${after(shifted.value)}, though ${shifted.label} on ${fromName(rescale)} is worth ${after(convertValue(shifted.value, from, to))} on ${toName(rescale)}.`}
        </Notice>
      )}
      <View role="table" aria-label="Before and after">
        <TableRow role="columnheader" cells={['Before', 'After', 'Ratings']} />
        {chips.map(({ value: step, label }) => {
          const becomes = after(keeps ? step : convertValue(step, from, to));
          const count = values.filter((value) => value === step).length;
          const cells = [label, becomes ?? 'Cleared', count];
          return <TableRow key={step} role="cell" cells={cells} isLoss={!becomes} />;
        })}
      </View>
    </>
  );
}

interface RowProps {
  role: 'columnheader' | 'cell';
  cells: (string | number)[];
  isLoss?: boolean;
}

function TableRow({ role, cells, isLoss }: RowProps): ReactElement {
  const isHeader = role === 'columnheader';
  return (
    <View role="row" accessible style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={role}
          variant={isHeader ? 'caption' : 'smallStrong'}
          color={isHeader ? 'muted' : isLoss ? 'error' : 'ink'}
          center
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  row: {
    flexDirection: 'row',
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  cell: { flex: 1 },
});

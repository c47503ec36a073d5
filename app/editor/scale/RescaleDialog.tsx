import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { EarlierRatings } from '@/core/editing/bands';
import type { RatingsShown } from '@/core/editing/draft';
import { choiceAmong, mostShifted, outlookOf, type Rescale } from '@/core/editing/rescales';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf } from '@/core/text/phrases';
import { convertValue, isOnScale, scaleValues } from '@/core/skills/scale';
import { useAnswer } from '@/hooks/useAnswer';
import { useEditor } from '../editor';
import { Unsynced } from '../Unsynced';

const stepsText = ({ from, to }: Rescale): string => `${scaleName(from)} to ${scaleName(to)}`;

function namesOf(rescales: readonly Rescale[]): string {
  return rescales.map(({ row }) => (row.kind === 'tryout' ? 'The tryout' : row.name)).join(', ');
}

interface Props {
  rescales: readonly Rescale[];
  earlierRatings: EarlierRatings;
  onConfirm: (ratingsShown: RatingsShown) => void;
  onCancel: () => void;
}

/** One question for every scale that a save changes. */
export function RescaleDialog({
  rescales,
  earlierRatings,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { view, edit } = useEditor();
  const choice = choiceAmong(rescales, earlierRatings);
  const keeping = useAnswer(view, outlookOf, rescales, 'clear');
  const undoing = useAnswer(
    view,
    (state) => choiceAmong(rescales, 'undo') === 'undo' && outlookOf(state, rescales, 'undo'),
  );
  const ratings = keeping.values.length;
  const groups = [...new Set(rescales.map(stepsText))].map((steps) =>
    rescales.filter((rescale) => stepsText(rescale) === steps),
  );
  const shown = useAnswer(view, outlookOf, rescales, choice);
  const listings = useAnswer(view, (state) =>
    groups.map((group) => {
      const listed = group.filter(({ reverses }) => !reverses || choice !== 'undo');
      return { listed, values: outlookOf(state, listed, choice).values };
    }),
  );

  const option = (value: EarlierRatings, title: string, description: string): ReactElement => (
    <Choice
      {...{ title, description }}
      checked={choice === value}
      onPress={() => edit((draft) => ({ ...draft, earlierRatings: value }))}
    />
  );

  return (
    <Dialog
      title="Change the scale?"
      message={[
        ...groups.map((group) => `${namesOf(group)}: from ${stepsText(group[0]!)}.`),
        `${countOf(ratings, 'rating')} so far. You can undo this.`,
      ].join('\n')}
      confirmLabel="Change scale"
      danger={shown.cleared > 0}
      onConfirm={() => onConfirm(shown.clearedBy)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label="Earlier ratings" style={styles.choices}>
        {undoing &&
          option(
            'undo',
            'Undo the last change',
            `Earlier ratings get their exact values back: ${undoing.returned} brought back, ${undoing.cleared} cleared`,
          )}
        {option(
          'clear',
          'Keep the values that fit',
          `${countOf(ratings - keeping.cleared, 'rating')} kept, ${keeping.cleared} cleared`,
        )}
        {option(
          'convert',
          'Convert to the new scale',
          `${countOf(ratings, 'rating')} converted, none cleared`,
        )}
      </View>
      {listings.map(({ listed, values }) => {
        const [first] = listed;
        return (
          first && (
            <Fragment key={first.row.id}>
              {groups.length > 1 && <Text variant="smallStrong">{namesOf(listed)}</Text>}
              <Steps rescale={first} values={values} keeps={choice !== 'convert'} />
            </Fragment>
          )
        );
      })}
      <Unsynced>
        Ratings that a coach has not yet synced follow the same choice when they arrive.
      </Unsynced>
    </Dialog>
  );
}

interface StepsProps {
  rescale: Rescale;
  values: readonly number[];
  keeps: boolean;
}

function Steps({ rescale: { from, to }, values, keeps }: StepsProps): ReactElement {
  const shifted = keeps ? mostShifted(from, to) : undefined;
  return (
    <>
      {shifted !== undefined && (
        <Notice tone="warning">
          {`Kept values change meaning: ${shifted} stays ${shifted}, though ${shifted} on ${scaleName(from)} is worth ${convertValue(shifted, from, to)} on ${scaleName(to)}.`}
        </Notice>
      )}
      <View role="table" aria-label="Before and after">
        <TableRow role="columnheader" cells={['Before', 'After', 'Ratings']} />
        {scaleValues(from).map((step) => {
          const isLoss = keeps && !isOnScale(to, step);
          const after = isLoss ? 'Cleared' : keeps ? step : convertValue(step, from, to);
          const count = values.filter((value) => value === step).length;
          return <TableRow key={step} role="cell" cells={[step, after, count]} isLoss={isLoss} />;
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

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { scaleName } from '@/core/editing/scaleDraft';
import type { RescaleOutlook } from '@/core/editing/stakes';
import { countOf } from '@/core/plural';
import type { ScaleChoice } from '@/core/scale';
import type { LeagueView } from '@/sync/view/leagueView';

export interface Rescale {
  outlook: RescaleOutlook;
  onConfirm: (choice: ScaleChoice) => void;
  onCancel: () => void;
}

export function RescaleDialog({
  view,
  outlook,
  onConfirm,
  onCancel,
}: Rescale & { view: LeagueView }): ReactElement {
  const [choice, setChoice] = useState<ScaleChoice>('clear');
  const { from, to, steps, ratings, fitting, shifted } = outlook;
  const keeps = choice === 'clear';
  const cleared = ratings - fitting;

  return (
    <Dialog
      title="Change the scale?"
      message={`From ${scaleName(from)} to ${scaleName(to)}, with ${countOf(ratings, 'rating')} so far.`}
      confirmLabel="Change scale"
      danger={keeps && cleared > 0}
      onConfirm={() => onConfirm(choice)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label="Earlier ratings" style={styles.choices}>
        <Choice
          title="Keep the values that fit"
          description={`${countOf(fitting, 'rating')} kept, ${cleared} cleared`}
          checked={keeps}
          onPress={() => setChoice('clear')}
        />
        <Choice
          title="Convert to the new scale"
          description={`${countOf(ratings, 'rating')} converted, none cleared`}
          checked={!keeps}
          onPress={() => setChoice('convert')}
        />
      </View>
      {keeps && shifted && (
        <Notice tone="warning">
          {`Kept values change meaning: ${shifted.value} stays ${shifted.value}, though ${shifted.value} on ${scaleName(from)} is worth ${shifted.converted} on ${scaleName(to)}.`}
        </Notice>
      )}
      <View role="table" aria-label="Before and after">
        <TableRow role="columnheader" cells={['Before', 'After', 'Ratings']} />
        {steps.map(({ value, fits, converted, ratings: count }) => (
          <TableRow
            key={value}
            role="cell"
            cells={[value, !keeps ? converted : fits ? value : 'Cleared', count]}
            isLoss={keeps && !fits}
          />
        ))}
      </View>
      <Text variant="small" color="muted">
        Ratings that a coach has not yet synced follow the same choice when they arrive.
      </Text>
      <CoachSyncList view={view} />
    </Dialog>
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

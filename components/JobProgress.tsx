import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import type { Progress } from '@/core/utils/job';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';

interface Props {
  /** What is being done, such as "Importing athletes". */
  label: string;
  progress: Progress | undefined;
}

/** Draws nothing for a job that ends before its first pause. */
export function JobProgress({ label, progress }: Props): ReactElement | null {
  if (!progress) return null;
  return (
    <View style={styles.progress}>
      <Text variant="small" color="muted">
        {label}: {progress.done} of {progress.total}
      </Text>
      <ProgressBar label={label} value={progress.done} max={progress.total} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { GUTTER } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useStatus';

/** In place of an old tryout's athletes, who would otherwise look unrated. */
export function NotFetched(): ReactElement {
  const isOffline = useIsOffline();
  return (
    <View style={styles.room}>
      <EmptyState
        icon="download-cloud"
        title={isOffline ? 'Connect to see this tryout' : 'Fetching its ratings'}
        message="This tryout’s ratings are not on this device yet. Once they are, it works offline."
      />
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, paddingHorizontal: GUTTER } });

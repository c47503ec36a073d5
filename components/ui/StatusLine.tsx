import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useTextScale } from '@/hooks/useWindow';

/** With less room for the words, at the user's text size, the action goes below them. */
const WORDS_WIDTH = 130;

interface Props extends Omit<ComponentProps<typeof Notice>, 'plain'> {
  action?: ReactNode;
}

/** Where the tryout stands, with a link beside it. */
export function StatusLine({ action, ...notice }: Props): ReactElement {
  const fontScale = useTextScale();
  return (
    <View style={styles.line}>
      <View style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
        <Notice plain {...notice} />
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
  },
});

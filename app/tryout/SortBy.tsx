import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { SortOrder } from '@/core/scoring/lineup';
import { useAnswer } from '@/hooks/useAnswer';
import { setSort } from '../scoring/store/place';
import type { ScoringStore } from '../scoring/store/store';

/** Like a table's headings, with an arrow on the one that orders the list. */
export function SortBy({ scoring }: { scoring: ScoringStore }): ReactElement {
  const sort = useAnswer(scoring, (now) => now.choices.sort);
  const isNameless = useAnswer(scoring, (now) => now.setup.tryout.scoreByBib);
  const isPrivate = useAnswer(scoring, (now) => now.isPrivate);
  const sorts: { order: SortOrder; title: string }[] = [
    { order: 'bib', title: 'Bib' },
    ...(isNameless && sort !== 'name' ? [] : [{ order: 'name', title: 'Name' } as const]),
    { order: 'average', title: isPrivate ? 'My average' : 'Average' },
  ];
  return (
    <View role="radiogroup" aria-label="Sort by" style={styles.sorts}>
      {sorts.map(({ order, title }) => (
        <Tappable
          key={order}
          role="radio"
          label={title}
          aria-checked={order === sort}
          onPress={() => setSort(scoring, order)}
          style={styles.sort}
        >
          {order === sort && <Icon name="arrow-down" size={14} color="orangeText" />}
          <Text
            variant="smallStrong"
            color={order === sort ? 'orangeText' : 'muted'}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sorts: { flexDirection: 'row', gap: space.xs },
  sort: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: space.xs,
  },
});

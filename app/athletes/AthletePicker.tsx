import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Child } from '@/core/reading/children';
import { fullName } from '@/core/reading/names';
import { badgeOf } from '../scoring/AthleteLine';
import { bibAndFacts, factsOf } from './facts';
import { athletesMatching } from './search';

const SHOWN = 20;

interface Props {
  athletes: readonly Child[];
  onPick(athlete: Child): void;
  trailing?(athlete: Child): ReactNode;
}

/** A search over the first few athletes that it finds, for a sheet. */
export function AthletePicker({ athletes, onPick, trailing }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = athletesMatching(athletes, query);
  return (
    <>
      <SearchField label="Search the roster" value={query} onChangeText={setQuery} />
      <View style={styles.matches}>
        {found.slice(0, SHOWN).map((athlete) => (
          <Row
            key={athlete.id}
            title={fullName(athlete)}
            subtitle={factsOf(athlete)}
            description={bibAndFacts(athlete)}
            badge={badgeOf(athlete)}
            trailing={trailing?.(athlete)}
            onPress={() => onPick(athlete)}
          />
        ))}
        <Text variant="small" color="muted" center>
          {found.length === 0 && 'Nobody else matches.'}
          {found.length > SHOWN && `Search to find the other ${found.length - SHOWN}.`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ matches: { gap: space.sm } });

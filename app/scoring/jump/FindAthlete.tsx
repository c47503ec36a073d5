import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Key, Keypad } from '@/components/Keypad';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import { isExpected } from '@/core/scoring/lineup';
import { lookUp, type UnknownBib } from '@/core/scoring/lookUp';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsSideways, useKeyboardOpen } from '@/hooks/useWindow';
import { badgeOf } from '../AthleteLine';
import { NumberAthletes } from '../NumberAthletes';
import type { ScoringStore } from '../store/store';
import { WalkUpForm, WalkUpOffer } from './WalkUp';

const MOST_MATCHES = 20;
/** The sheet's own title and margins, and a glimpse of the screen behind. */
const SHEET_FRAME = 140;
const BODY_HEIGHT = { least: 340, leastSideways: 210, most: 580 };

interface Props {
  scoring: ScoringStore;
  /** An athlete who cannot be the answer. */
  exceptId?: string;
  onFind: (athleteId: string) => void;
}

/** A keypad and a name search over the tryout's whole list, whatever the filters. */
export function FindAthlete({
  title,
  onClose,
  ...props
}: Props & { title: string; onClose: () => void }): ReactElement {
  const [walkUp, setWalkUp] = useState<UnknownBib>();
  return (
    <Sheet isInstant title={walkUp ? `New athlete #${walkUp.bib}` : title} onClose={onClose}>
      {walkUp ? (
        <WalkUpForm scoring={props.scoring} unknown={walkUp} onAdd={props.onFind} />
      ) : (
        <Search {...props} onWalkUp={setWalkUp} />
      )}
    </Sheet>
  );
}

function Search({
  scoring,
  exceptId,
  onFind,
  onWalkUp,
}: Props & { onWalkUp: (unknown: UnknownBib) => void }): ReactElement {
  const field = useAnswer(scoring, ({ roster, ageGroups, ageGroup }) => ({
    roster,
    ageGroups,
    ageGroup,
  }));
  const isOpen = useAnswer(scoring, (now) => now.setup.tryout.status === 'open');
  const naming = useAnswer(scoring, (now) => now.naming);
  const [query, setQuery] = useState('');
  const window = useWindowDimensions();
  const hasKeyboard = useKeyboardOpen();
  const isSideways = useIsSideways();
  // The same whatever is found, so that the keys never move between two digits.
  const height = Math.max(
    isSideways ? BODY_HEIGHT.leastSideways : BODY_HEIGHT.least,
    Math.min(window.height - SHEET_FRAME, BODY_HEIGHT.most),
  );
  const lookup = lookUp(field, query);
  const matches = lookup.matches.filter(({ id }) => id !== exceptId);
  const bestId = lookup.best?.id === exceptId ? undefined : lookup.best?.id;
  const go = bestId ? () => onFind(bestId) : undefined;

  return (
    <View style={[styles.body, isSideways && styles.sideBySide, { height }]}>
      <View style={[styles.body, styles.fill]}>
        <SearchField
          label="Bib or name"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={go}
        />
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.matches}
        >
          {matches.slice(0, MOST_MATCHES).map((athlete) => (
            <Row
              key={athlete.id}
              isDense
              badge={badgeOf(athlete)}
              title={naming.title(athlete)}
              subtitle={joinFacts(!isExpected(athlete) && 'Absent', athlete.ageGroup)}
              label={naming.who(athlete)}
              selected={athlete.id === bestId}
              onPress={() => onFind(athlete.id)}
            />
          ))}
          {isOpen && lookup.unknown && (
            <WalkUpOffer
              scoring={scoring}
              unknown={lookup.unknown}
              onAdd={onFind}
              onMore={onWalkUp}
            />
          )}
          <Text role="status" variant="small" color="muted" center>
            {advice(query, matches.length)}
          </Text>
          {query === '' && !exceptId && field.roster.some(({ bib }) => !bib) && (
            <NumberAthletes scoring={scoring} />
          )}
        </ScrollView>
      </View>
      {!hasKeyboard && /^\d*$/.test(query) && (
        <View style={isSideways && styles.fill}>
          <Keypad
            keyHeight={Math.max(TOUCH_TARGET, height / 9.5)}
            onDigit={(digit) => setQuery((typed) => typed + digit)}
            onErase={() => setQuery((typed) => typed.slice(0, -1))}
            corner={<Key isMain title="Go" onPress={go} />}
          />
        </View>
      )}
    </View>
  );
}

function advice(query: string, matches: number): string {
  if (query.trim() === '') return 'Key in a bib, or search by name.';
  if (matches === 0) return 'Nobody on this tryout’s list matches.';
  return matches > MOST_MATCHES ? `Keep typing: ${matches - MOST_MATCHES} more match.` : '';
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  matches: { gap: space.xs },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  fill: { flex: 1 },
});

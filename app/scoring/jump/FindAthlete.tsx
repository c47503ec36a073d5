import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Key, Keypad } from '@/components/Keypad';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { LIMITS } from '@/core/limits';
import { fullName } from '@/core/reading/names';
import { bibAndName, lookUp } from '@/core/scoring/bibs';
import { useIsSideways } from '@/hooks/useIsSideways';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { badgeOf } from '../AthleteLine';
import { NumberAthletes } from '../NumberAthletes';
import type { ScoringStore } from '../store/store';

/** The sheet stays this long after the last touch, to catch a digit too many or a double tap. */
const LINGER_MS = 450;
const MOST_MATCHES = 20;
/** The sheet's own title and margins, and a glimpse of the screen behind. */
const SHEET_FRAME = 140;
const BODY_HEIGHT = { least: 340, leastSideways: 210, most: 540 };

interface Props {
  scoring: ScoringStore;
  title: string;
  /** An athlete who cannot be the answer. */
  exceptId?: string;
  /** Called at once, while the sheet still covers the screen. */
  onFind?: (athlete: AthleteRow) => void;
  onClose: (found?: AthleteRow) => void;
}

/** A keypad and a name search over the whole roster, whatever the filters. */
export function FindAthlete({ scoring, title, exceptId, onFind, onClose }: Props): ReactElement {
  const athletes = useStore(scoring, (now) => now.roster);
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<AthleteRow>();
  const window = useWindowDimensions();
  const hasKeyboard = useKeyboardOpen();
  const isSideways = useIsSideways();
  // The same whatever is found, so that the keys never move between two digits.
  const height = Math.max(
    isSideways ? BODY_HEIGHT.leastSideways : BODY_HEIGHT.least,
    Math.min(window.height - SHEET_FRAME, BODY_HEIGHT.most),
  );
  const lookup = lookUp(athletes, query);
  const matches = lookup.matches.filter(({ id }) => id !== exceptId);
  const best = lookup.best?.id === exceptId ? undefined : lookup.best;

  function find(athlete: AthleteRow): void {
    setFound(athlete);
    onFind?.(athlete);
  }

  function type(text: string): void {
    if (found) return;
    setQuery(text);
    const next = lookUp(athletes, text);
    if (next.isCertain && next.best && next.best.id !== exceptId) find(next.best);
  }

  return (
    <Sheet title={title} onClose={() => onClose(found)}>
      <View style={[styles.body, isSideways && styles.sideBySide, { height }]}>
        {found ? (
          <Found athlete={found} onDone={() => onClose(found)} />
        ) : (
          <>
            <View style={[styles.body, styles.fill]}>
              <SearchField
                label="Bib or name"
                value={query}
                maxLength={2 * LIMITS.name}
                onChangeText={type}
                onSubmitEditing={() => best && find(best)}
              />
              <ScrollView
                nestedScrollEnabled
                keyboardShouldPersistTaps="handled"
                style={styles.fill}
                contentContainerStyle={styles.body}
              >
                {matches.slice(0, MOST_MATCHES).map((athlete) => (
                  <Row
                    key={athlete.id}
                    badge={badgeOf(athlete)}
                    title={fullName(athlete)}
                    subtitle={athlete.ageGroup}
                    label={bibAndName(athlete)}
                    onPress={() => find(athlete)}
                  />
                ))}
                <Text role="status" variant="small" color="muted" center>
                  {advice(query, matches.length)}
                </Text>
                {query === '' && !exceptId && <NumberAthletes view={scoring.view} />}
              </ScrollView>
            </View>
            {!hasKeyboard && /^\d*$/.test(query) && (
              <View style={isSideways && styles.fill}>
                <Keypad
                  keyHeight={Math.max(TOUCH_TARGET, height / 8.5)}
                  onDigit={(digit) => {
                    type(query + digit);
                  }}
                  onErase={() => setQuery(query.slice(0, -1))}
                  corner={<Key isMain title="Go" onPress={best && (() => find(best))} />}
                />
              </View>
            )}
          </>
        )}
      </View>
    </Sheet>
  );
}

function advice(query: string, matches: number): string {
  if (query.trim() === '') return 'Key in a bib, or search by name.';
  if (matches === 0) return 'Nobody matches.';
  return matches > MOST_MATCHES ? `Keep typing: ${matches - MOST_MATCHES} more match.` : '';
}

/** Takes the keypad's place for a moment, so that a stray tap lands here and never on a chip. */
function Found({ athlete, onDone }: { athlete: AthleteRow; onDone: () => void }): ReactElement {
  const [strayTaps, setStrayTaps] = useState(0);
  const done = useEffectEvent(onDone);
  useEffect(() => {
    const timer = setTimeout(done, LINGER_MS);
    return () => clearTimeout(timer);
  }, [strayTaps]);

  return (
    <Pressable accessible={false} onPress={() => setStrayTaps(strayTaps + 1)} style={styles.found}>
      <Text color="white" variant="poster" allowFontScaling={false} style={styles.foundBib}>
        {badgeOf(athlete)}
      </Text>
      <Text color="white" variant="name" center>
        {fullName(athlete)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  fill: { flex: 1 },
  found: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.orange,
  },
  foundBib: { fontSize: 128, lineHeight: 136 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { wordsOf, type Part } from '@/core/forms/lines';
import type { ReadLine } from '@/core/forms/reading';
import { joinFacts } from '@/core/text/phrases';
import { factsOf } from './FormOutline';

/** Each part's word, and how far its lines are set in. */
export const PARTS: Record<Part, { title: string; depth: number }> = {
  event: { title: 'Event', depth: 0 },
  group: { title: 'Subheading', depth: 1 },
  skill: { title: 'Skill', depth: 1 },
  description: { title: 'Description', depth: 2 },
  step: { title: 'Rubric step', depth: 2 },
  scoring: { title: 'Points or unit', depth: 2 },
  weight: { title: 'Weight', depth: 2 },
  key: { title: 'Scale for all', depth: 0 },
  total: { title: 'Total', depth: 0 },
  leftOut: { title: 'Left out', depth: 0 },
};

/** The commonest corrections, one tap each. An arrow points to where the line will stand. */
const MOVES: Partial<Record<Part, Partial<Record<IconName, Part>>>> = {
  event: { 'arrow-right': 'skill' },
  group: { 'arrow-left': 'event', 'arrow-right': 'skill' },
  skill: { 'arrow-left': 'event', 'arrow-right': 'description' },
  description: { 'arrow-left': 'skill' },
  step: { 'arrow-left': 'skill' },
  leftOut: { plus: 'skill' },
};
/** Beside a longer text, the buttons stand one above another and leave it the width. */
const SHORT_TEXT = 80;

function captionOf(lines: readonly ReadLine[], at: number, isOut: boolean): string {
  const { part, skill, leftOut, column, isHeading } = lines[at]!;
  const { title } = PARTS[part];
  if (isOut) return joinFacts('Left out', part !== 'leftOut' && `No place for it as: ${title}`);
  const heading = lines.findLast(
    (line, above) => above < at && line.isHeading && line.column === column,
  );
  return joinFacts(
    isHeading ? `Column: ${title}` : title,
    !isHeading && part === 'step' && heading?.text,
    skill && part !== 'skill' && 'Rated as one skill',
    skill && factsOf({ ...skill, guidance: undefined }),
    leftOut.length > 0 && `Left out: ${leftOut.join(' ')}`,
  );
}

interface Props {
  lines: readonly ReadLine[];
  at: number;
  /** Absent when the line cannot be corrected. */
  onOpen?: () => void;
  onPart: (part: Part) => void;
}

/** A pasted line under the word for what it was taken for. */
export function LineRow({ lines, at, onOpen, onPart }: Props): ReactElement {
  const { part, marker, text, leftOut, isHeading } = lines[at]!;
  const isLost = !!leftOut[0] && wordsOf(text).every((word) => leftOut.includes(word));
  const isOut = part === 'leftOut' || isLost;
  const isName = !isOut && !isHeading && PARTS[part].depth < 2 && part !== 'key';
  const caption = captionOf(lines, at, isOut);
  const depth = isOut || isHeading ? 0 : PARTS[part].depth;
  const look = isOut ? styles.out : isName && part === 'event' && styles.event;
  const moves = Object.entries(isOut ? MOVES.leftOut! : { ...MOVES[part], x: 'leftOut' });
  const content = (
    <>
      <Text variant="caption" color={isOut ? 'muted' : 'orangeText'}>
        {caption}
      </Text>
      <Text variant={isName ? 'strong' : 'small'} color={isOut ? 'muted' : 'ink'}>
        {/[\dA-Z]/.test(marker) ? marker + text : text}
      </Text>
    </>
  );
  return (
    <View style={[styles.row, look, { marginLeft: depth * space.lg }]}>
      {onOpen ? (
        <Tappable label={`${text}: ${caption}`} onPress={onOpen} style={styles.texts}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.texts}>{content}</View>
      )}
      <View style={text.length <= SHORT_TEXT && styles.across}>
        {onOpen &&
          (moves as [IconName, Part][]).map(([icon, next]) => (
            <IconButton
              key={icon}
              icon={icon}
              color="muted"
              label={icon === 'x' ? `Leave out ${text}` : `Change to ${PARTS[next].title}: ${text}`}
              onPress={() => onPart(next)}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  event: { borderColor: colors.orange, backgroundColor: colors.white },
  out: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.white },
  across: { flexDirection: 'row' },
  texts: { flex: 1, justifyContent: 'center', padding: space.xs, paddingLeft: space.md },
});

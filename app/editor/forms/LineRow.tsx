import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  onLeaveOut: () => void;
}

/** A pasted line under the word for what it was taken for. */
export function LineRow({ lines, at, onOpen, onLeaveOut }: Props): ReactElement {
  const { part, marker, text, leftOut, isHeading } = lines[at]!;
  const isLost = !!leftOut[0] && wordsOf(text).every((word) => leftOut.includes(word));
  const isOut = part === 'leftOut' || isLost;
  const isName = !isOut && !isHeading && PARTS[part].depth < 2 && part !== 'key';
  const caption = captionOf(lines, at, isOut);
  const depth = isOut || isHeading ? 0 : PARTS[part].depth;
  const look = isOut ? styles.out : isName && part === 'event' && styles.event;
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
      {onOpen && !isOut && (
        <IconButton icon="x" color="muted" label={`Leave out ${text}`} onPress={onLeaveOut} />
      )}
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
  texts: { flex: 1, justifyContent: 'center', padding: space.xs, paddingLeft: space.md },
});

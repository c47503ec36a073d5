import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { RubricBand } from '@/core/skills/skill';
import type { ChipGridProps } from './ChipGrid';
import { Icon } from './ui/Icon';
import { Sheet } from './ui/Sheet';
import { Tappable } from './ui/Tappable';
import { Text } from './ui/Text';

interface Props extends Pick<ChipGridProps, 'name' | 'chips' | 'width'> {
  value: number | undefined;
  rubric: readonly RubricBand[];
}

const LINE_HEIGHT = 18;
const LETTER_WIDTH = 7.2;
const ICON_ROOM = 24;
const MOST_LINES = 4;
const LARGEST_TEXT = 1.5;

function covers({ from, to }: RubricBand, value: number | undefined): boolean {
  return value !== undefined && from <= value && value <= to;
}

/** The chosen step's text, in room kept for the longest so that no chip moves. It opens them all. */
export function Rubric(props: Props): ReactElement {
  const { name, rubric, value, width } = props;
  const [isOpen, setIsOpen] = useState(false);
  const window = useWindowDimensions();
  const zoom = Math.min(window.fontScale, LARGEST_TEXT);
  const perLine = ((width ?? window.width) - ICON_ROOM) / (LETTER_WIDTH * zoom);
  const letters = Math.max(...rubric.map(({ text }) => text.length));
  const lines = Math.max(2, Math.min(Math.ceil(letters / perLine), MOST_LINES));
  const chosen = rubric.find((band) => covers(band, value));

  return (
    <View style={[styles.room, { height: lines * LINE_HEIGHT * zoom + space.md }]}>
      <Text
        variant="small"
        color={chosen ? 'ink' : 'muted'}
        numberOfLines={lines}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.text}
      >
        {chosen?.text ?? 'What each step means'}
      </Text>
      {/* Over the text and not around it, so that a new text redraws no button. */}
      <Tappable
        label={`All steps of ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      >
        <Icon name="info" size={18} color="orangeText" />
      </Tappable>
      {isOpen && <AllSteps {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function AllSteps({
  name,
  chips,
  rubric,
  value,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={name} onClose={onClose}>
      {rubric.map((band) => {
        const [first, ...more] = chips.filter((chip) => covers(band, chip.value));
        const last = more.at(-1);
        return (
          first && (
            <View
              key={band.from}
              accessible
              style={[styles.band, covers(band, value) && styles.chosen]}
            >
              <Text variant="label">
                {last ? `${first.label}–${last.label}` : `${first.label} ${first.word ?? ''}`}
              </Text>
              <Text>{band.text}</Text>
            </View>
          )
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  room: { overflow: 'hidden' },
  text: { marginTop: space.xs, paddingRight: ICON_ROOM, lineHeight: LINE_HEIGHT },
  opener: { position: 'absolute', inset: 0, alignItems: 'flex-end', paddingTop: space.xs },
  band: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.tint },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { jump } from '../store/place';
import type { ScoringStore } from '../store/store';
import { FindAthlete } from './FindAthlete';

export function JumpButton({ scoring }: { scoring: ScoringStore }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable label="Jump by bib" onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="hash" size={18} />
        <Text variant="caption" maxFontSizeMultiplier={1.5}>
          Bib
        </Text>
      </Tappable>
      {isOpen && (
        <FindAthlete
          scoring={scoring}
          title="Jump by bib"
          onFind={(id) => {
            setIsOpen(false);
            jump(scoring, id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
});

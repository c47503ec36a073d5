import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import type { PlacedSkill } from '@/core/reading/setup';
import type { ScoringStore } from './store/store';

interface Props {
  scoring: ScoringStore;
  skill: PlacedSkill;
  onChoose: (skillId: string) => void;
  /** A line under the skill's name. */
  children: ReactNode;
}

/** Names the skill that is being rated, and opens the others of my station. */
export function SkillPicker({ scoring, skill, onChoose, children }: Props): ReactElement {
  const { events } = useStore(scoring, (now) => now.station);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Tappable
        label={`Change skill: ${skill.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.bar}
      >
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {skill.name}
          </Text>
          {children}
        </View>
        <Icon name="chevron-down" />
      </Tappable>
      <Sheet title="Choose a skill" visible={isOpen} onClose={() => setIsOpen(false)}>
        {events.map((event) => (
          <Fragment key={event.id}>
            <SectionLabel title={event.name} />
            {event.skills.map(({ id, name }) => (
              <Choice
                key={id}
                title={name}
                checked={id === skill.id}
                onPress={() => {
                  setIsOpen(false);
                  onChoose(id);
                }}
              />
            ))}
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingVertical: space.xs + 2,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
});

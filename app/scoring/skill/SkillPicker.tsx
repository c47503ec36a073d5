import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { scoredSoFar } from '../store/hooks';
import { drillSkill, setDrillSkill } from '../store/place';
import type { ScoringStore } from '../store/store';

/** Names the skill that is being rated, and opens the others of my station. */
export function SkillPicker({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const { events } = useAnswer(scoring, (now) => now.station);
  const skill = useAnswer(scoring, drillSkill);
  const scored = useAnswer(scoring, scoredSoFar, skill);
  const [isOpen, setIsOpen] = useState(false);
  if (!skill) return null;
  const facts = joinFacts(events.find(({ id }) => id === skill.eventId)?.name, scored);

  return (
    <>
      <Tappable
        label={`Change skill: ${skill.name}`}
        onPress={() => setIsOpen(true)}
        accessibilityHint={facts}
        style={styles.bar}
      >
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {skill.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {facts}
          </Text>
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
                  setDrillSkill(scoring, id);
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
    paddingVertical: space.xs,
    marginBottom: space.xs,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
});

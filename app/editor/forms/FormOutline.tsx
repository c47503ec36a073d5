import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { newSkill, skillFacts } from '@/core/editing/draft';
import { scaleName } from '@/core/editing/scaleDraft';
import type { Form, FormSkill } from '@/core/forms/form';
import { joinFacts } from '@/core/text/phrases';

export function factsOf(skill: FormSkill): string {
  return joinFacts(skill.weight !== 1 && `Weight ${skill.weight}`, skillFacts(newSkill(skill, '')));
}

/** The scale, then each event with its skills. */
export function FormOutline({ form: { scale, total, events } }: { form: Form }): ReactElement {
  return (
    <>
      <Text variant="small">{joinFacts(scale && scaleName(scale), total && 'Points sheet')}</Text>
      {events.map(({ name, optional, skills }, index) => (
        <View key={index} role="group" aria-label={name} style={styles.card}>
          <Text variant="strong">{joinFacts(name, optional && 'Optional')}</Text>
          {skills.map((skill, at) => (
            <Text key={at} variant="small">
              {skill.name}
              <Text variant="small" color="muted">
                {`  ${factsOf(skill)}`}
              </Text>
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
});

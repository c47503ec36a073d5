import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { newSkill, skillFacts } from '@/core/editing/draft';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { FormReading, FormSkill } from '@/core/forms/form';

export function FormSummary(props: FormReading & { fileName?: string }): ReactElement {
  const { events, scale, total } = props.form;
  const { length: unread } = props.unread;
  return (
    <Notice tone={unread > 0 ? 'warning' : 'success'}>
      {joinFacts(
        props.fileName,
        countOf(events.length, 'event'),
        countOf(events.flatMap(({ skills }) => skills).length, 'skill'),
        scale && scaleName(scale),
        total && 'Points sheet',
        unread > 0 && `${countOf(unread, 'line')} not understood`,
      )}
    </Notice>
  );
}

function factsOf(skill: FormSkill): string {
  return joinFacts(skill.weight !== 1 && `Weight ${skill.weight}`, skillFacts(newSkill(skill, '')));
}

/** The lines that were left out, then each event with its skills. */
export const FormOutline = memo(function FormOutline({ form, unread }: FormReading): ReactElement {
  return (
    <>
      {unread.length > 0 && (
        <View role="group" aria-label="Not understood" style={[styles.card, styles.unread]}>
          <Text variant="label">Not understood</Text>
          <Text variant="small">
            {unread
              .map(({ line, text, reason }) => `Line ${line}, “${text}”: ${reason}`)
              .join('\n')}
          </Text>
        </View>
      )}
      {form.events.map(({ name, optional, skills }, index) => (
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
});

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  unread: { backgroundColor: colors.tint },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { showDay } from '@/core/dates';
import { scaleName } from '@/core/editing/scaleDraft';
import { shareText } from '@/core/editing/weights';
import { joinFacts } from '@/core/facts';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { ScalePreview } from './ScalePreview';

interface Props {
  setup: Setup;
  /** It was closed on another device while this form held edits. */
  hasEdits: boolean;
}

function weightOf(skills: readonly PlacedSkill[]): number {
  return skills.reduce((sum, { weight }) => sum + weight, 0);
}

export function ClosedSetup({ setup, hasEdits }: Props): ReactElement {
  const { tryout, scale, events, skills } = setup;
  const share = (part: readonly PlacedSkill[]): ReactElement => (
    <Text variant="smallStrong" color="orangeText">
      {shareText(weightOf(part), weightOf(skills))}
    </Text>
  );
  return (
    <>
      <Notice icon="lock" tone={hasEdits ? 'warning' : 'info'}>
        This tryout is closed, so its set-up cannot be changed.
        {hasEdits && ' Your unsaved edits come back when you reopen it here.'}
      </Notice>
      <View>
        <Text variant="name">{tryout.name}</Text>
        <Text color="muted">{showDay(tryout.date)}</Text>
      </View>
      {events.map((event) => (
        <View key={event.id} style={styles.event}>
          <SectionLabel title={event.name} trailing={share(event.skills)} />
          {event.skills.map((skill) => (
            <Row
              key={skill.id}
              title={skill.name}
              subtitle={joinFacts(`Weight ${skill.weight}`, skill.guidance)}
              trailing={share([skill])}
            />
          ))}
        </View>
      ))}
      <SectionLabel title={`Rating scale ${scaleName(scale)}`} />
      <ScalePreview scale={scale} labels={tryout} />
    </>
  );
}

const styles = StyleSheet.create({ event: { gap: space.sm } });

import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { showDay } from '@/core/text/dates';
import { byId, skillFacts, type Draft, type SkillDraft } from '@/core/editing/draft';
import { scaleName } from '@/core/editing/scaleDraft';
import { wholeOf, worthText } from '@/core/editing/weights';
import { joinFacts } from '@/core/text/phrases';
import type { Setup } from '@/core/reading/setup';
import { ShareForm } from './forms/FormActions';
import { Preview } from './Preview';
import { ScaleUndo } from './scale/ScaleUndo';

interface Props {
  setup: Setup;
  /** The same set-up, as the form holds it. */
  opened: Draft;
  /** It was closed on another device while this form held edits. */
  hasEdits: boolean;
}

export function ClosedSetup({ setup, opened, hasEdits }: Props): ReactElement {
  const { tryout, scale, labels } = setup;
  const stored = byId(setup.skills);
  const whole = wholeOf(opened);
  const worth = (skills: readonly SkillDraft[]): ReactElement => (
    <Text variant="smallStrong" color="orangeText">
      {worthText(skills, whole)}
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
        <Text color="muted">{joinFacts(showDay(tryout.date), tryout.total && 'Points sheet')}</Text>
        <ShareForm isClosed />
      </View>
      <SectionLabel title={`Rating scale ${scaleName(scale)}`} />
      <ScaleUndo row={tryout} />
      <Preview scale={scale} labels={labels} />
      {opened.events.map((event) => (
        <View key={event.id} style={styles.event}>
          <SectionLabel
            title={joinFacts(event.name, event.optional && 'Optional')}
            trailing={worth(event.skills)}
          />
          {event.skills.map((skill) => (
            <Fragment key={skill.id}>
              <Row
                title={skill.name}
                subtitle={joinFacts(`Weight ${skill.weight}`, skillFacts(skill))}
                trailing={worth([skill])}
              />
              {stored.has(skill.id) && <ScaleUndo row={stored.get(skill.id)!} />}
            </Fragment>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ event: { gap: space.sm } });

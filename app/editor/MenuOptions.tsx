import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { titleOf, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import {
  duplicateEvent,
  editEvent,
  moveEvent,
  moveSkill,
  moveSkillToEvent,
} from '@/core/editing/edits';
import { useEditor } from './editor';
import { OptionField } from './OptionField';

interface OptionsProps {
  events: readonly EventDraft[];
  event: EventDraft;
}

export function EventOptions({ events, event }: OptionsProps): ReactElement {
  const { edit, newId, showMenu } = useEditor();
  return (
    <>
      <Choice
        kind="checkbox"
        title="Optional"
        description="For some athletes only, such as goalkeepers. The others are complete without it."
        checked={event.optional}
        onPress={() => edit((draft) => editEvent(draft, event.id, { optional: !event.optional }))}
      />
      <MoveButtons
        index={events.indexOf(event)}
        count={events.length}
        onMove={(index) => edit((draft) => moveEvent(draft, event.id, index))}
      />
      <LinkButton
        title="Duplicate event"
        icon="copy"
        color="ink"
        onPress={() => {
          showMenu(undefined);
          edit((draft) => duplicateEvent(draft, event, newId));
        }}
      />
    </>
  );
}

export function SkillPlace({
  events,
  event,
  skill,
}: OptionsProps & { skill: SkillDraft }): ReactElement {
  const { edit, unfold, showMenu } = useEditor();
  const toast = useToast();
  const at = { eventId: event.id, skillId: skill.id };

  function moveTo(other: EventDraft): void {
    if (other === event) return;
    showMenu(undefined);
    edit((draft) => moveSkillToEvent(draft, at, other.id));
    toast(`Moved to ${titleOf(other)}`);
  }

  return (
    <>
      <MoveButtons
        index={event.skills.indexOf(skill)}
        count={event.skills.length}
        onMove={(skillIndex) => {
          edit((draft) => moveSkill(draft, at, skillIndex));
          unfold({ eventId: event.id, skillIndex });
        }}
      />
      {events.length > 1 && (
        <OptionField
          label="Move to event"
          options={events.map((other, value) => ({ value, title: titleOf(other) }))}
          value={events.indexOf(event)}
          onChange={(index) => moveTo(events[index]!)}
        />
      )}
    </>
  );
}

interface MoveProps {
  index: number;
  count: number;
  onMove: (index: number) => void;
}

function MoveButtons({ index, count, onMove }: MoveProps): ReactElement {
  return (
    <View style={styles.move}>
      <Text variant="smallStrong" aria-live="polite">
        Position {index + 1} of {count}
      </Text>
      <ButtonRow>
        <Button
          title="Move up"
          variant="quiet"
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Button
          title="Move down"
          variant="quiet"
          icon="arrow-down"
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  move: { gap: space.sm, paddingVertical: space.xs },
});

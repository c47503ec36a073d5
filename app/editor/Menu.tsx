import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { isFilledIn, type Draft, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import * as edits from '@/core/editing/edits';
import { skillsLostWith } from '@/core/editing/stakes';
import { LIMITS } from '@/core/limits';
import type { Setup } from '@/core/reading/setup';
import type { LeagueView } from '@/sync/copy/leagueView';
import { countRatings, DeleteDialog, type Deletion } from './DeleteDialog';
import { useEditor, type MenuTarget } from './editor';

interface Props {
  target: MenuTarget | undefined;
  draft: Draft;
  view: LeagueView;
  stored: Setup | undefined;
}

/** The sheet of an event or a skill, and the question before either is deleted. */
export function Menu({ target, draft, view, stored }: Props): ReactElement {
  const { edit, showMenu } = useEditor();
  const [deletion, setDeletion] = useState<Deletion>();
  const event = draft.events.find(({ id }) => id === target?.eventId);
  const skill = event?.skills.find(({ id }) => id === target?.skillId);

  function remove(): void {
    if (!event) return;
    showMenu(undefined);
    const onCancel = (): void => setDeletion(undefined);
    const onConfirm = (cursor: string): void => {
      onCancel();
      edit((now) =>
        skill
          ? edits.removeSkill(now, event.id, skill, cursor)
          : edits.removeEvent(now, event, cursor),
      );
    };
    // What was never saved has no ratings, and a single line is quickly typed again.
    if (skill ? !skill.isStored : !isFilledIn(event)) return onConfirm(view.cursor);
    const lost = skill
      ? stored?.skills.filter(({ id }) => id === skill.id)
      : stored && skillsLostWith(event, draft, stored);
    setDeletion({
      ...countRatings(view, stored, lost ?? []),
      kind: skill ? 'skill' : 'event',
      name: (skill ?? event).name,
      onConfirm,
      onCancel,
    });
  }

  return (
    <>
      <Sheet
        visible={!!event}
        title={(skill ?? event)?.name.trim() || (skill ? 'Unnamed skill' : 'Unnamed event')}
        onClose={() => showMenu(undefined)}
      >
        {event && skill && <SkillOptions events={draft.events} event={event} skill={skill} />}
        {event && !skill && <EventOptions events={draft.events} event={event} />}
        <LinkButton
          title={skill ? 'Delete skill' : 'Delete event'}
          icon="trash-2"
          color="error"
          onPress={remove}
        />
      </Sheet>
      {deletion && <DeleteDialog view={view} {...deletion} />}
    </>
  );
}

interface OptionsProps {
  events: readonly EventDraft[];
  event: EventDraft;
}

function EventOptions({ events, event }: OptionsProps): ReactElement {
  const { edit, newId, showMenu } = useEditor();
  return (
    <>
      <MoveButtons
        index={events.indexOf(event)}
        count={events.length}
        onMove={(index) => edit((draft) => edits.moveEvent(draft, event.id, index))}
      />
      <LinkButton
        title="Duplicate event"
        icon="copy"
        color="ink"
        onPress={() => {
          showMenu(undefined);
          edit((draft) => edits.duplicateEvent(draft, event, newId));
        }}
      />
    </>
  );
}

function SkillOptions({
  events,
  event,
  skill,
}: OptionsProps & { skill: SkillDraft }): ReactElement {
  const { edit, unfold, showMenu } = useEditor();
  const toast = useToast();
  const at = { eventId: event.id, skillId: skill.id };

  function moveTo({ id, name }: EventDraft): void {
    if (id === event.id) return;
    showMenu(undefined);
    edit((draft) => edits.moveSkillToEvent(draft, at, id));
    toast(`Moved to ${name.trim() || 'the unnamed event'}`);
  }

  return (
    <>
      <Field
        label="What to look for"
        hint="Coaches see this line while scoring."
        value={skill.guidance}
        maxLength={LIMITS.guidance}
        multiline
        counter
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={(text) =>
          edit((draft) => edits.editSkill(draft, at, { guidance: text.replace(/[\r\n]+/g, ' ') }))
        }
      />
      <MoveButtons
        index={event.skills.indexOf(skill)}
        count={event.skills.length}
        onMove={(skillIndex) => {
          edit((draft) => edits.moveSkill(draft, at, skillIndex));
          unfold({ eventId: event.id, skillIndex });
        }}
      />
      {events.length > 1 && (
        <View>
          <Text variant="smallStrong">Move to event</Text>
          <OptionGroup label="Move to event">
            {events.map((other) => (
              <Option
                key={other.id}
                title={other.name.trim() || 'Unnamed event'}
                checked={other === event}
                onPress={() => moveTo(other)}
              />
            ))}
          </OptionGroup>
        </View>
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
      <View style={styles.buttons}>
        <Button
          title="Move up"
          variant="quiet"
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
          style={styles.button}
        />
        <Button
          title="Move down"
          variant="quiet"
          icon="arrow-down"
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  move: { gap: space.sm, paddingVertical: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

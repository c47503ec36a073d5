import { createContext, useContext, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { skillsIn, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import { moveSkill, typeNextSkill } from '@/core/editing/edits';
import { skillErrors, skillNamesakes } from '@/core/editing/problems';
import { isShare } from '@/core/editing/shares';
import { eventWeight, worthText, type Whole } from '@/core/editing/weights';
import { roundTo } from '@/core/reading/scorecard';
import { useEditor, useRevealed, type Unfolded } from './editor';
import { InlineInput } from './InlineInput';
import { RowError } from './RowError';
import { ShareField } from './ShareField';
import { SkillRow } from './SkillRow';
import { SortableList } from './SortableList';

/** A longer event is shown a page at a time: each draggable row costs time in every drag. */
const PAGE = 12;

interface Props {
  event: EventDraft;
  share: string;
  whole: Whole;
  isJudged: boolean;
  unfolded: Unfolded;
  nextInput: RefObject<TextInput | null>;
}

const ListContext = createContext<Props>(null!);

function nameError(event: EventDraft, skill: SkillDraft, isJudged: boolean): string | undefined {
  const ownError = isJudged || skill.name.trim() ? skillErrors(skill).name : undefined;
  return ownError ?? skillNamesakes(event).get(skill.id);
}

/** The reason to scroll to a skill, if there is one. An index past the list means the next line. */
function pointerAt(skill: SkillDraft, { event, unfolded }: Props): Unfolded | undefined {
  const { shows, skillIndex = 0 } = unfolded;
  return shows === 'skill' && (event.skills[skillIndex] ?? event.next) === skill
    ? unfolded
    : undefined;
}

function Row({ id }: { id: string }): ReactElement | null {
  const list = useContext(ListContext);
  const { event, whole, isJudged, nextInput } = list;
  const skill = event.skills.find((other) => other.id === id);
  if (!skill) return null;
  return (
    <SkillRow
      eventId={event.id}
      skill={skill}
      share={worthText([skill], whole)}
      nameError={nameError(event, skill, isJudged)}
      nextInput={nextInput}
      pointer={pointerAt(skill, list)}
    />
  );
}

export function SkillList(props: Props): ReactElement {
  const { event, share, whole, unfolded, nextInput } = props;
  const { edit, newId, unfold } = useEditor();
  const { id: eventId, skills, next } = event;
  const nextLine = useRevealed(pointerAt(next, props));
  const shownIndex = Math.min(unfolded.skillIndex ?? 0, skills.length - 1);
  const first = Math.floor(Math.max(shownIndex, 0) / PAGE) * PAGE;
  const page = skills.slice(first, first + PAGE);
  const nextError = nameError(event, next, false);
  const percent = typeof whole === 'number' ? 100 * (eventWeight(event) / whole) : NaN;

  function type(text: string): void {
    edit((draft) => typeNextSkill(draft, eventId, text, newId));
    if (text.includes('\n')) unfold({ eventId, skillIndex: Infinity, shows: 'skill' });
  }

  function addNext(): void {
    type(`${next.name}\n`);
    nextInput.current?.focus();
  }

  return (
    <View style={styles.list}>
      {skillsIn(event).length > 0 && (
        <View style={styles.headings}>
          {isShare(percent) ? (
            <ShareField eventId={eventId} eventName={event.name} percent={roundTo(percent, 1)} />
          ) : (
            <Text variant="smallStrong" color="orangeText" style={styles.grow}>
              {share.endsWith('%') ? `${share} of the average` : share}
            </Text>
          )}
          <Text variant="caption" color="muted" aria-hidden>
            Weight
          </Text>
        </View>
      )}
      <ListContext value={props}>
        <SortableList
          items={page}
          Row={Row}
          gap={space.xs}
          onMove={(skillId, index) =>
            edit((draft) => moveSkill(draft, { eventId, skillId }, first + index))
          }
        />
      </ListContext>
      {skills.length > PAGE && (
        <View style={styles.line}>
          <IconButton
            icon="chevron-left"
            label="Earlier skills"
            disabled={first === 0}
            onPress={() => unfold({ eventId, skillIndex: first - PAGE, shows: 'card' })}
          />
          <Text variant="smallStrong" center style={styles.grow}>
            Skills {first + 1}–{first + page.length} of {skills.length}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Later skills"
            disabled={first + PAGE >= skills.length}
            onPress={() => unfold({ eventId, skillIndex: first + PAGE, shows: 'card' })}
          />
        </View>
      )}
      <View ref={nextLine} collapsable={false} style={styles.next}>
        <View style={styles.line}>
          <IconButton icon="plus" label="Add skill" color="orangeText" onPress={addNext} />
          <InlineInput
            ref={nextInput}
            label="New skill"
            placeholder="Add a skill, or paste a list"
            multiline
            value={next.name}
            error={nextError}
            onChangeText={type}
            onReturn={addNext}
            style={styles.grow}
          />
        </View>
        <RowError message={nextError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, padding: space.xs, paddingTop: 0 },
  headings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: TOUCH_TARGET - space.xs,
    paddingRight: TOUCH_TARGET + space.xs + 2,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  next: { borderRadius: radius.md, backgroundColor: colors.white },
});

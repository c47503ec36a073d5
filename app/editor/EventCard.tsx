import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { skillsIn, titleOf, type EventDraft } from '@/core/editing/draft';
import { editEvent } from '@/core/editing/edits';
import { skillProblem } from '@/core/editing/problems';
import type { Whole } from '@/core/editing/weights';
import { useEditor, useRevealed, type Unfolded } from './editor';
import { InlineInput } from './InlineInput';
import { RowError } from './RowError';
import { SkillList } from './SkillList';
import { DragHandle } from './SortableList';
import { LAYOUT_MS } from './useScroller';

interface Props {
  event: EventDraft;
  share: string;
  /** What is wrong with its name. */
  error: string | undefined;
  isJudged: boolean;
  unfolded: Unfolded | undefined;
  /** Given only while unfolded. */
  whole: Whole;
}

export const EventCard = memo(function EventCard({
  event,
  share,
  error,
  isJudged,
  unfolded,
  whole,
}: Props): ReactElement {
  const { edit, unfold, showMenu } = useEditor();
  const card = useRevealed(unfolded?.shows && unfolded.shows !== 'skill' ? unfolded : undefined);
  const nameInput = useRef<TextInput>(null);
  const nextInput = useRef<TextInput>(null);
  const { id } = event;
  const name = titleOf(event);

  useEffect(() => {
    if (unfolded?.shows !== 'name') return;
    const timer = setTimeout(() => nameInput.current?.focus(), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [unfolded]);

  return (
    <View ref={card} role="group" aria-label={name} collapsable={false} style={styles.card}>
      <View style={styles.head}>
        <DragHandle />
        {unfolded && (
          <InlineInput
            ref={nameInput}
            label="Event name"
            placeholder="Event name"
            value={event.name}
            error={error}
            multiline
            onChangeText={(text) =>
              edit((draft) => editEvent(draft, id, { name: text.replace(/[\r\n]+/g, ' ') }))
            }
            onReturn={() => nextInput.current?.focus()}
            style={styles.nameInput}
          />
        )}
        <Tappable
          label={name}
          aria-expanded={!!unfolded}
          accessibilityHint={share}
          onPress={() => unfold(unfolded ? undefined : { eventId: id, shows: 'card' })}
          style={[styles.toggle, !unfolded && styles.summary]}
        >
          {!unfolded && <Summary event={event} name={name} share={share} />}
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Tappable>
        <IconButton
          icon="more-vertical"
          label={`Options for event ${name}`}
          onPress={() => showMenu({ eventId: id })}
        />
      </View>
      <RowError message={error ?? (unfolded ? undefined : skillProblem(event)?.message)} />
      {unfolded && <SkillList {...{ event, share, whole, isJudged, unfolded, nextInput }} />}
    </View>
  );
});

function Summary({
  event,
  name,
  share,
}: Pick<Props, 'event' | 'share'> & { name: string }): ReactElement {
  const skills = skillsIn(event).map((skill) => skill.name.trim());
  return (
    <View style={styles.texts}>
      <View style={styles.title}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        {skills.length > 0 && (
          <Text variant="smallStrong" color="orangeText">
            {share}
          </Text>
        )}
        {event.optional && (
          <Text variant="smallStrong" color="muted">
            Optional
          </Text>
        )}
      </View>
      <Text variant="small" color="muted" numberOfLines={1}>
        {skills.join(', ') || 'No skills yet'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, backgroundColor: colors.field },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 62 },
  nameInput: {
    flex: 1,
    paddingHorizontal: space.sm,
    fontFamily: typography.strong.fontFamily,
    backgroundColor: colors.white,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  summary: { flex: 1, paddingVertical: space.sm },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexShrink: 1 },
});

import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { BLANK_EVENT, newEvent, skillCount, skillsIn, type EventDraft } from '@/core/editing/draft';
import { addEvent, moveEvent } from '@/core/editing/edits';
import { eventNameError, eventNamesakes } from '@/core/editing/problems';
import { totalWeight, worthText, type Whole } from '@/core/editing/weights';
import { countOf, joinFacts } from '@/core/text/phrases';
import { LIMITS } from '@/core/fields/limits';
import { useEditor, type Unfolded } from './editor';
import { EventCard } from './EventCard';
import { SortableList } from './SortableList';

interface Props {
  events: readonly EventDraft[];
  unfolded: Unfolded | undefined;
  isJudged: boolean;
  whole: Whole;
}

const ListContext = createContext<Props>(null!);

/** Runs for every event on every keystroke, and gives a folded card nothing that has changed. */
function EventRow({ id }: { id: string }): ReactElement | null {
  const { events, unfolded, isJudged, whole } = useContext(ListContext);
  const event = events.find((other) => other.id === id);
  if (!event) return null;
  const isUnfolded = unfolded?.eventId === id;
  const ownError = isJudged || event.name ? eventNameError(event) : undefined;
  return (
    <EventCard
      event={event}
      share={worthText(skillsIn(event), whole)}
      error={ownError ?? eventNamesakes(events).get(id)}
      isJudged={isJudged}
      unfolded={isUnfolded ? unfolded : undefined}
      whole={isUnfolded ? whole : 0}
    />
  );
}

/** Only one event is unfolded at a time, so the number of text fields does not grow with the rest. */
export const EventList = memo(function EventList(props: Props): ReactElement {
  const { events, whole } = props;
  const { edit, newId, unfold } = useEditor();
  const total = totalWeight(events);
  const skills = skillCount(events);
  const isPointsSheet = typeof whole !== 'number';
  const required = events.filter(({ optional }) => !optional).flatMap(skillsIn);

  function add(): void {
    const event = newEvent(BLANK_EVENT, newId);
    if (edit((draft) => addEvent(draft, event))) unfold({ eventId: event.id, shows: 'name' });
  }

  return (
    <View style={styles.section}>
      <SectionLabel
        title="Events and skills"
        trailing={
          <Text variant="small" color="muted">
            {joinFacts(countOf(skills, 'skill'), isPointsSheet && worthText(required, whole))}
          </Text>
        }
      />
      <ListContext value={props}>
        <SortableList
          items={events}
          Row={EventRow}
          gap={space.sm}
          onMove={(id, index) => edit((draft) => moveEvent(draft, id, index))}
        />
      </ListContext>
      <Button title="Add event" variant="quiet" icon="plus" onPress={add} />
      {skills > 0 && total === 0 && (
        <Notice tone="warning">Every weight is 0, so each athlete’s average will be “–”.</Notice>
      )}
      <Text variant="small" color="muted">
        {skills === 0
          ? 'Scoring needs at least one skill.'
          : `${isPointsSheet ? 'A weight multiplies a skill’s points' : 'Percentages are shares of the average'}. A skill of weight 0 is rated but not counted.`}{' '}
        Up to {LIMITS.eventsPerTryout} events and {LIMITS.skillsPerTryout} skills.
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: space.sm } });

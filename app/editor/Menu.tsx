import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/layout';
import {
  isFilledIn,
  titleOf,
  type Editing,
  type EventDraft,
  type SkillDraft,
} from '@/core/editing/draft';
import { putBack, removeItem } from '@/core/editing/edits';
import type { FormProblem } from '@/core/editing/problems';
import { countsBy, deletedWith } from '@/core/editing/removal';
import type { Rescale } from '@/core/editing/rescales';
import type { LiveRating } from '@/core/reading/ratings';
import type { Setup } from '@/core/reading/setup';
import { DeleteDialog } from './DeleteDialog';
import { useEditor, type MenuTarget } from './editor';
import { EventOptions, SkillPlace } from './MenuOptions';
import { SkillFields } from './skill/SkillFields';

type Item = EventDraft | SkillDraft;

interface Props {
  target: MenuTarget | undefined;
  editing: Editing;
  stored: Setup | undefined;
  rescales: readonly Rescale[];
  problem: FormProblem | undefined;
}

/** The sheet of an event or a skill, and the question before either is deleted. */
export function Menu({ target, editing, stored, rescales, problem }: Props): ReactElement {
  const { edit, showMenu, offerUndo } = useEditor();
  const { draft } = editing;
  const [doomed, setDoomed] = useState<Item>();
  const event = draft.events.find(({ id }) => id === target?.eventId);
  const skill = event?.skills.find(({ id }) => id === target?.skillId);
  const item = target?.skillId ? skill : event;

  function remove(removed: Item, ratings: readonly LiveRating[]): void {
    const { id } = removed;
    const shown = countsBy(deletedWith(editing, id), ratings);
    setDoomed(undefined);
    edit((now) => removeItem({ ...editing, draft: now }, id, shown));
    if ('skills' in removed && !isFilledIn(removed)) return;
    offerUndo(`${titleOf(removed)} removed`, () => edit((now) => putBack(now, draft, id, shown)));
  }

  function askToRemove(): void {
    showMenu(undefined);
    // What was never saved has no ratings to ask about.
    if (item && deletedWith(editing, item.id).size === 0) remove(item, []);
    else setDoomed(item);
  }

  return (
    <>
      {event && item && (
        <Sheet key={item.id} title={titleOf(item)} onClose={() => showMenu(undefined)}>
          {skill ? (
            <>
              <ErrorBox message={problem?.skillId === skill.id ? problem.message : undefined} />
              <SkillFields
                {...{ draft, event, skill }}
                stored={stored?.skills.find(({ id }) => id === skill.id)}
                rescale={rescales.find(({ row }) => row.id === skill.id)}
              />
              <SkillPlace events={draft.events} event={event} skill={skill} />
            </>
          ) : (
            <EventOptions events={draft.events} event={event} />
          )}
          <View style={styles.foot}>
            <LinkButton
              title={skill ? 'Delete skill' : 'Delete event'}
              icon="trash-2"
              color="error"
              onPress={askToRemove}
            />
            {skill && (
              <View style={styles.done}>
                <Button title="Done" onPress={() => showMenu(undefined)} />
              </View>
            )}
          </View>
        </Sheet>
      )}
      {doomed && stored && (
        <DeleteDialog
          kind={'skills' in doomed ? 'event' : 'skill'}
          name={titleOf(doomed)}
          stored={stored}
          skillIds={[...deletedWith(editing, doomed.id).values()].flat()}
          onConfirm={(ratings) => remove(doomed, ratings)}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xxl },
  done: { flexGrow: 1, flexBasis: 140 },
});

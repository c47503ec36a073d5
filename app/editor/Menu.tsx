import { useState, type ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { isFilledIn, titleOf, type Draft } from '@/core/editing/draft';
import { removeEvent, removeSkill } from '@/core/editing/edits';
import { skillsLostWith } from '@/core/editing/stakes';
import type { Setup } from '@/core/reading/setup';
import type { LeagueView } from '@/sync/view/leagueView';
import { countRatings, DeleteDialog, type Deletion } from './DeleteDialog';
import { useEditor, type MenuTarget } from './editor';
import { EventOptions, SkillOptions } from './MenuOptions';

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
        skill ? removeSkill(now, event.id, skill, cursor) : removeEvent(now, event, cursor),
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
      name: titleOf(skill ?? event),
      onConfirm,
      onCancel,
    });
  }

  return (
    <>
      <Sheet
        visible={!!event}
        title={event ? titleOf(skill ?? event) : ''}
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

import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import {
  byId,
  idsOf,
  skillsIn,
  titleOf,
  type EventDraft,
  type SkillDraft,
} from '@/core/editing/draft';
import { canScoreAs, editSkills, scoreAs } from '@/core/editing/edits';
import { countOf } from '@/core/text/phrases';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useEditor } from '../editor';

interface Props {
  event: EventDraft;
  skill: SkillDraft;
}

/** Scores an event's other skills as this one. */
export function ApplyToEvent({ event, skill }: Props): ReactElement | null {
  const { edit, newId, ratingsOf, offerUndo } = useEditor();
  const others = skillsIn(event).filter((other) => other !== skill);
  if (others.length === 0) return null;

  function apply(): void {
    guardTouches();
    const rated = new Set(ratingsOf(idsOf(others)).map((rating) => rating.skill.id));
    const left = others.filter((other) => rated.has(other.id) && !canScoreAs(other, skill));
    const before = byId(others.filter((other) => !left.includes(other)));
    const ids = [...before.keys()];
    edit((draft) => scoreAs(draft, ids, skill, newId));
    const kept =
      left.length > 0 ? `. Left alone, with ratings: ${left.map(titleOf).join(', ')}.` : '';
    offerUndo(`Applied to ${countOf(ids.length, 'more skill')}${kept}`, () =>
      edit((draft) =>
        editSkills(draft, ids, ({ id }) => {
          const { scoring, rubric, earlierRatings } = before.get(id)!;
          return { scoring, rubric, earlierRatings };
        }),
      ),
    );
  }

  return (
    <LinkButton title={`Score all of ${titleOf(event)} this way`} icon="layers" onPress={apply} />
  );
}

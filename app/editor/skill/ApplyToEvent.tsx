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
import { editSkills } from '@/core/editing/edits';
import { kindOf } from '@/core/editing/scoringDraft';
import { countOf } from '@/core/text/phrases';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useEditor } from '../editor';

interface Props {
  event: EventDraft;
  skill: SkillDraft;
}

/** Scores an event's other skills as this one. Those that have no rubric get its rubric too. */
export function ApplyToEvent({ event, skill }: Props): ReactElement | null {
  const { edit, ratingsOf, offerUndo } = useEditor();
  const others = skillsIn(event).filter((other) => other !== skill);
  if (others.length === 0) return null;

  function apply(): void {
    guardTouches();
    const { scoring } = skill;
    const kind = kindOf(scoring);
    const rated = new Set(ratingsOf(idsOf(others)).map((rating) => rating.skill.id));
    // Ratings would not outlive another kind, or another list of choices.
    const before = byId(
      others.filter(
        (one) => !rated.has(one.id) || (kindOf(one.scoring) === kind && kind !== 'choice'),
      ),
    );
    const ids = [...before.keys()];
    edit((draft) =>
      editSkills(draft, ids, ({ rubric }) => ({
        scoring,
        rubric: rubric.some(({ text }) => text) ? rubric : skill.rubric,
      })),
    );
    const left = others.length - ids.length;
    const kept = left > 0 ? `. ${left} with ratings stayed the same.` : '';
    offerUndo(`Applied to ${countOf(ids.length, 'more skill')}${kept}`, () =>
      edit((draft) =>
        editSkills(draft, ids, ({ id }) => {
          const old = before.get(id)!;
          return { scoring: old.scoring, rubric: old.rubric };
        }),
      ),
    );
  }

  return (
    <LinkButton title={`Score all of ${titleOf(event)} this way`} icon="layers" onPress={apply} />
  );
}

import type { ReactElement } from 'react';
import { useConfirm } from '@/context/dialogs';
import { titleOf, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import { addBeside, editSkill } from '@/core/editing/edits';
import { kindOf, METHODS, withMethod, type Method } from '@/core/editing/scoringDraft';
import type { PlacedSkill } from '@/core/reading/setup';
import { isTime } from '@/core/skills/skill';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { besideQuestion, useEditor } from '../editor';
import { OptionField } from '../OptionField';

const OPTIONS = (Object.keys(METHODS) as Method[]).map((value) => ({
  value,
  title: METHODS[value].title,
}));

interface Props {
  event: EventDraft;
  skill: SkillDraft;
  stored: PlacedSkill | undefined;
}

export function MethodOptions({ event, skill, stored }: Props): ReactElement {
  const { edit, newId, ratingsOf, showMenu } = useEditor();
  const confirm = useConfirm();
  // The sheet's height follows the method.
  useTouchGuard(skill.scoring.method);

  async function choose(method: Method): Promise<void> {
    const scoring = withMethod(skill.scoring, method);
    const kind = kindOf(scoring);
    // 60 mph is no time, though both are measures.
    const isAlike =
      kind === stored?.skillKind &&
      (kind !== 'measure' || isTime(stored.measure) === (method === 'time'));
    const ratings = isAlike ? 0 : ratingsOf([skill.id]).length;
    const what = kind === stored?.skillKind ? method : kind;
    if (ratings === 0) return void edit((draft) => editSkill(draft, skill.id, { scoring }));
    if (!(await confirm(besideQuestion(titleOf(skill), ratings, what)))) return;
    const skillId = newId();
    if (edit((draft) => addBeside(draft, skill, scoring, skillId))) {
      showMenu({ eventId: event.id, skillId });
    }
  }

  return (
    <OptionField
      label="How it is scored"
      options={OPTIONS}
      value={skill.scoring.method}
      onChange={choose}
    />
  );
}

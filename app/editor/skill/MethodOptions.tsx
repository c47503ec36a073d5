import type { ReactElement } from 'react';
import { useConfirm } from '@/context/dialogs';
import { titleOf, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import { addBeside, editSkill } from '@/core/editing/edits';
import { kindOf, METHODS, withMethod, type Method } from '@/core/editing/scoringDraft';
import type { SkillKind } from '@/core/skills/skill';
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
  storedKind: SkillKind | undefined;
}

export function MethodOptions({ event, skill, storedKind }: Props): ReactElement {
  const { edit, newId, ratingsOf, showMenu } = useEditor();
  const confirm = useConfirm();
  // The sheet's height follows the method.
  useTouchGuard(skill.scoring.method);

  async function choose(method: Method): Promise<void> {
    const scoring = withMethod(skill.scoring, method);
    const ratings = kindOf(scoring) === storedKind ? 0 : ratingsOf([skill.id]).length;
    if (ratings === 0) return void edit((draft) => editSkill(draft, skill.id, { scoring }));
    if (!(await confirm(besideQuestion(titleOf(skill), ratings, kindOf(scoring))))) return;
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

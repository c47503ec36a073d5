import type { ReactElement } from 'react';
import { useConfirm } from '@/context/dialogs';
import { allSkills, titleOf, type EventDraft, type SkillDraft } from '@/core/editing/draft';
import { addBeside, editSkill } from '@/core/editing/edits';
import { METHODS, otherKindOf, withMethod, type Method } from '@/core/editing/scoringDraft';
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
}

export function MethodOptions({ event, skill }: Props): ReactElement {
  const { edit, latest, newId, ratingsOf, showMenu } = useEditor();
  const confirm = useConfirm();
  // The sheet's height follows the method.
  useTouchGuard(skill.scoring.method);

  async function choose(method: Method): Promise<void> {
    const scoring = withMethod(skill.scoring, method);
    const saved = allSkills(latest().opened).find(({ id }) => id === skill.id) ?? skill;
    const kind = otherKindOf(saved.scoring, scoring);
    const ratings = kind && ratingsOf([skill.id]).length;
    if (!ratings) return void edit((draft) => editSkill(draft, skill.id, { scoring }));
    if (!(await confirm(besideQuestion(titleOf(skill), ratings, kind)))) return;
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

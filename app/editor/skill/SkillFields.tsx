import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import {
  earlierRatingsOf,
  placingOf,
  scaleFor,
  type Draft,
  type EventDraft,
  type SkillDraft,
} from '@/core/editing/draft';
import { editSkill } from '@/core/editing/edits';
import { formSkillOf } from '@/core/editing/forms';
import { textError } from '@/core/editing/problems';
import type { Rescale } from '@/core/editing/rescales';
import { scaleOf, validScaleOf, wordsOf } from '@/core/editing/scaleDraft';
import { asMeasure, kindOf, type ScoringDraft } from '@/core/editing/scoringDraft';
import type { PlacedSkill } from '@/core/reading/setup';
import { useEditor } from '../editor';
import { Preview } from '../Preview';
import { ScaleChangeNotes } from '../scale/ScaleChangeNotes';
import { ScaleErrors } from '../scale/ScaleErrors';
import { ScaleFields } from '../scale/ScaleFields';
import { ScaleUndo } from '../scale/ScaleUndo';
import { ApplyToEvent } from './ApplyToEvent';
import { ChoiceFields } from './ChoiceFields';
import { LongText } from './LongText';
import { MeasureFields } from './MeasureFields';
import { MethodOptions } from './MethodOptions';
import { RubricFields } from './RubricFields';

interface Props {
  draft: Draft;
  event: EventDraft;
  skill: SkillDraft;
  stored: PlacedSkill | undefined;
  rescale: Rescale | undefined;
}

/** How a skill is scored, and what coaches read while they score it. */
export function SkillFields({ draft, event, skill, stored, rescale }: Props): ReactElement {
  const { edit } = useEditor();
  const earlierRatings = earlierRatingsOf(draft, skill);
  const { scoring, guidance, rubric } = skill;
  const { method } = scoring;
  const scaleDraft = scaleFor(skill, draft.scale);
  const scale = scaleDraft && validScaleOf(scaleDraft);
  const placing = scale && { scale, earlierRatings };

  function set(fields: Partial<SkillDraft>): void {
    edit((now) => editSkill(now, skill.id, fields));
  }
  const setScoring = (fields: Partial<ScoringDraft>): void =>
    set({ scoring: { ...scoring, ...fields } });
  const onMeasure = (): void => setScoring(asMeasure(scoring, scaleOf(scaleDraft!)));

  const labels = scale && wordsOf(scaleDraft, earlierRatings);
  const lacksChoices = method === 'choice' && scoring.choices.length === 0;
  const preview = (scale || !scaleDraft) && !lacksChoices && (
    <>
      {placing && (
        <ScaleChangeNotes
          rescale={rescale}
          placing={placing}
          texts={method === 'own' ? [scoring.scale.words, rubric] : [rubric]}
        />
      )}
      <Preview
        key={method}
        skill={formSkillOf(skill, draft)}
        scale={scale ?? placingOf(draft).scale}
        labels={labels}
      />
    </>
  );

  return (
    <View style={styles.fields}>
      <MethodOptions event={event} skill={skill} />
      {method === 'outOf' && scaleDraft && (
        <>
          <Field
            label="Out of"
            value={scaleDraft.steps.max}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(max) =>
              setScoring({ scale: { ...scoring.scale, steps: { ...scoring.scale.steps, max } } })
            }
          />
          <ScaleErrors draft={scaleDraft} onMeasure={onMeasure} />
        </>
      )}
      {kindOf(scoring) === 'measure' && (
        <MeasureFields
          skill={skill}
          placing={placingOf(draft)}
          stored={stored}
          onChange={(measure) => setScoring({ measure })}
        />
      )}
      {method === 'choice' && <ChoiceFields skill={skill} onChange={setScoring} />}
      {method === 'own' && <SectionLabel title="Its scale" />}
      {method === 'own' ? (
        <ScaleFields
          draft={scoring.scale}
          earlierRatings={earlierRatings}
          onChange={(next) => setScoring({ scale: next })}
          onMeasure={onMeasure}
        >
          {preview}
        </ScaleFields>
      ) : (
        preview
      )}
      {placing && (
        <RubricFields
          rubric={rubric}
          labels={labels}
          placing={placing}
          onChange={(next) => set({ rubric: next })}
        />
      )}
      {!scaleDraft && rubric.some(({ text }) => text) && (
        <Notice tone="warning">
          Only a rating has a rubric, so coaches will not see this one.
        </Notice>
      )}
      <ApplyToEvent event={event} skill={skill} />
      {stored && <ScaleUndo row={stored} />}
      <SectionLabel title="What to look for" />
      <LongText
        label="What to look for"
        placeholder="Coaches see this while scoring"
        value={guidance}
        error={textError.guidance(guidance)}
        onChangeText={(text) => set({ guidance: text })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm, paddingBottom: space.sm } });

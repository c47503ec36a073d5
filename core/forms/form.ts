import type { Scale } from '../skills/scale';
import type { Choice, Measure, RubricBand, SkillKind, StepLabel } from '../skills/skill';

export interface FormSkill {
  name: string;
  weight: number;
  guidance?: string;
  kind?: SkillKind;
  /** In place of the form's. Only a skill with a scale of its own has words of its own. */
  scale?: Scale;
  stepLabels?: StepLabel[];
  wordsOnChips?: boolean;
  rubric?: RubricBand[];
  measure?: Measure;
  choices?: Choice[];
  /** Whether a coach can pick more than one of them. */
  several?: boolean;
}

export interface FormEvent {
  name: string;
  optional?: boolean;
  skills: FormSkill[];
}

/** What a tryout rates and how, with no ids and no athletes. */
export interface Form {
  /** Absent when the form does not say. */
  scale?: Scale;
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: StepLabel[];
  wordsOnChips?: boolean;
  total?: boolean;
  events: FormEvent[];
}

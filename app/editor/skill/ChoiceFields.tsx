import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Choice as Checkbox } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toasts';
import type { SkillDraft } from '@/core/editing/draft';
import { choiceError } from '@/core/editing/problems';
import { freshChoiceValue, type ScoringDraft } from '@/core/editing/scoringDraft';
import { LIMITS } from '@/core/fields/limits';
import { choicesIn } from '@/core/reading/ratings';
import { countOf } from '@/core/text/phrases';
import type { Choice } from '@/core/skills/skill';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useEditor } from '../editor';

interface Props {
  skill: SkillDraft;
  onChange: (fields: Partial<ScoringDraft>) => void;
}

/** A line for each word, and an empty one that becomes the next as it is typed in. */
export function ChoiceFields({ skill, onChange: onEdit }: Props): ReactElement {
  const { newId, ratingsOf } = useEditor();
  const toast = useToast();
  const lastLine = useRef<TextInput>(null);
  const { choices, several } = skill.scoring;
  const [fresh, setFresh] = useState(() => freshChoiceValue(newId()));
  const next = Math.max(0, ...choices.map(({ value }) => value)) + 1;
  const blank = { value: skill.isStored ? fresh : next, label: '' };
  const onChange = (list: readonly Choice[]): void => onEdit({ choices: list });
  const lines = choices.length < LIMITS.choices ? [...choices, blank] : choices;

  function type(choice: Choice, label: string): void {
    const listed = choice === blank ? lines : choices;
    if (choice === blank) setFresh(freshChoiceValue(newId()));
    onChange(listed.map((other) => (other === choice ? { ...choice, label } : other)));
  }

  function moveUp(at: number): void {
    onChange([
      ...choices.slice(0, at - 1),
      choices[at]!,
      choices[at - 1]!,
      ...choices.slice(at + 1),
    ]);
  }

  function remove(choice: Choice): void {
    guardTouches();
    const chosen = ratingsOf([skill.id]).filter((rating) =>
      choicesIn(rating.skill, rating.stored).includes(choice.value),
    ).length;
    if (chosen === 0) return onChange(choices.filter((other) => other !== choice));
    toast(
      `“${choice.label}” has ${countOf(chosen, 'rating')}, so it can only be renamed.`,
      'error',
    );
  }

  return (
    <>
      <Text variant="small" color="muted">
        Coaches tap these words. They are shown, filtered by and exported, but never counted.
      </Text>
      {lines.map((choice, at) => (
        <Field
          key={choice.value}
          ref={choice === blank ? lastLine : undefined}
          label={`Choice ${at + 1}`}
          hideLabel
          placeholder={at === 0 ? 'Add a choice, such as Left' : 'Add a choice'}
          value={choice.label}
          error={choiceError(choices, choice)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => lastLine.current?.focus()}
          onChangeText={(label) => type(choice, label)}
          trailing={
            choice !== blank && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move choice ${at + 1} up`}
                  disabled={at === 0}
                  onPress={() => moveUp(at)}
                />
                <IconButton
                  icon="x"
                  label={`Remove choice ${at + 1}`}
                  onPress={() => remove(choice)}
                />
              </>
            )
          }
        />
      ))}
      <Checkbox
        kind="checkbox"
        title="Coaches can pick several"
        checked={several}
        onPress={() => onEdit({ several: !several })}
      />
    </>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toasts';
import type { SkillDraft } from '@/core/editing/draft';
import { choiceError } from '@/core/editing/problems';
import { LIMITS } from '@/core/fields/limits';
import { countOf } from '@/core/text/phrases';
import type { Choice } from '@/core/skills/skill';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useEditor } from '../editor';

interface Props {
  skill: SkillDraft;
  onChange: (choices: readonly Choice[]) => void;
}

/** A line for each word, and an empty one that becomes the next as it is typed in. */
export function ChoiceFields({ skill, onChange }: Props): ReactElement {
  const { newId, ratingsOf } = useEditor();
  const toast = useToast();
  const lastLine = useRef<TextInput>(null);
  const { choices } = skill.scoring;
  // A saved skill's new choices start at a random value: a removed one's ratings must not pass to them.
  const [least] = useState(() => (skill.isStored ? parseInt(newId().slice(-6), 16) : 1));
  const blank = { value: freeValue(choices, least), label: '' };
  const lines = choices.length < LIMITS.choices ? [...choices, blank] : choices;

  function type(choice: Choice, label: string): void {
    const listed = choice === blank ? lines : choices;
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
    const chosen = ratingsOf([skill.id]).filter(({ value }) => value === choice.value).length;
    if (chosen === 0) return onChange(choices.filter((other) => other !== choice));
    toast(
      `“${choice.label}” has ${countOf(chosen, 'rating')}, so it can only be renamed.`,
      'error',
    );
  }

  return (
    <>
      <Text variant="small" color="muted">
        Coaches tap one of these words. It is shown, filtered by and exported, but never counted.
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
    </>
  );
}

function freeValue(choices: readonly Choice[], least: number): number {
  return choices.some(({ value }) => value === least) ? freeValue(choices, least + 1) : least;
}

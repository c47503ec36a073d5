import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Field } from '@/components/ui/Field';
import { LIMITS } from '@/core/limits';
import { useSubmit } from '@/hooks/useSubmit';
import { note } from '@/sync/newChanges';
import type { ScoringStore } from '../store/store';

interface Props {
  scoring: ScoringStore;
  /** Called when a phone's keyboard has opened for this field. */
  onKeyboard: () => void;
}

/** Saves every keystroke, so that a swipe or a killed app loses nothing. */
export function NoteField({ scoring, onKeyboard }: Props): ReactElement {
  // What is being typed outranks a note that arrives from my other device.
  const [typed, setTyped] = useState<{ athleteId: string; text: string }>();
  const text = useStore(scoring, (now) =>
    typed && typed.athleteId === now.athlete?.id
      ? typed.text
      : now.athlete
        ? now.card(now.athlete.id).myNote
        : '',
  );
  const rosterNotes = useStore(scoring, (now) => now.athlete?.notes);
  const submit = useSubmit(scoring.view.id);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    const opened = Keyboard.addListener('keyboardDidShow', () => {
      if (input.current?.isFocused()) onKeyboard();
    });
    return () => opened.remove();
  }, [onKeyboard]);

  function save(next: string): void {
    const athleteId = scoring.getState().athlete!.id;
    if (submit([note({ tryoutId: scoring.tryoutId, athleteId }, next)])) {
      setTyped({ athleteId, text: next });
    }
  }

  return (
    <Field
      ref={input}
      label="Note"
      placeholder="Optional"
      hint={rosterNotes && `From the roster: ${rosterNotes}`}
      multiline
      counter
      maxLength={LIMITS.note}
      value={text}
      onChangeText={save}
      onBlur={() => setTyped(undefined)}
    />
  );
}

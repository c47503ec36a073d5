import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LIMITS } from '@/core/limits';
import { useSubmit } from '@/hooks/useSubmit';
import { note } from '@/sync/newChanges';
import type { ScorePad } from '../pad/scorePad';
import { usePad } from '../pad/usePad';

interface Props {
  pad: ScorePad;
  /** Called when a phone's keyboard has opened for this field. */
  onKeyboard: () => void;
}

/** Saves every keystroke, so that a swipe or a killed app loses nothing. */
export function NoteField({ pad, onKeyboard }: Props): ReactElement {
  // What is being typed outranks a note that arrives from my other device.
  const [typed, setTyped] = useState<{ athleteId: string; text: string }>();
  const text = usePad(pad, (now) =>
    typed && typed.athleteId === now.athleteId() ? typed.text : (now.currentCard()?.myNote ?? ''),
  );
  const rosterNotes = usePad(pad, (now) => now.athlete()?.notes);
  const submit = useSubmit(pad.view.id);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    const opened = Keyboard.addListener('keyboardDidShow', () => {
      if (input.current?.isFocused()) onKeyboard();
    });
    return () => opened.remove();
  }, [onKeyboard]);

  function save(next: string): void {
    const athleteId = pad.athleteId()!;
    if (submit([note({ tryoutId: pad.tryoutId, athleteId }, next)])) {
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

import { useEffect, useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { LIMITS } from '@/core/fields/limits';
import { useAnswer } from '@/hooks/useAnswer';
import { usePreference } from '@/hooks/usePreference';
import { useSubmit } from '@/hooks/useSubmit';
import { note } from '@/sync/newChanges';
import { useRequireOpen } from '../store/hooks';
import { watchAthlete } from '../store/place';
import type { ScoringStore } from '../store/store';

const longNoteKey = ({ view, tryoutId }: ScoringStore, athleteId?: string): string =>
  `longNote/${view.id}/${tryoutId}/${athleteId}`;

/** Saves every keystroke, so that a swipe or a killed app loses nothing. */
export function NoteField({ scoring }: { scoring: ScoringStore }): ReactElement {
  // What is being typed outranks a note that arrives from my other device.
  const [typed, setTyped] = useState<{ athleteId?: string; text?: string }>();
  const athlete = useAnswer(scoring, (now) => now.athlete);
  const saved = useAnswer(scoring, (now) => now.athlete && now.card(now.athlete.id).myNote);
  // A note that is too long cannot be sent, so this device holds it until it is shortened.
  const [tooLong] = usePreference<string>(longNoteKey(scoring, athlete?.id));
  const { preferences } = useClient();
  const text = tooLong ?? (typed?.athleteId === athlete?.id ? typed?.text : undefined) ?? saved;
  const requireOpen = useRequireOpen(scoring);
  const toast = useToast();
  const submit = useSubmit(scoring.view.id);

  useEffect(() => {
    if (!tooLong || !athlete) return;
    return watchAthlete(scoring, () =>
      toast(
        `The note for ${scoring.now.naming.who(athlete)} is too long, and is not sent yet.`,
        'error',
      ),
    );
  }, [scoring, tooLong, athlete, toast]);

  // For whoever was up when the field took focus: a keyboard corrects its last word as Next closes it.
  function save(next: string): void {
    const athleteId = typed?.athleteId ?? scoring.now.athlete?.id;
    if (!athleteId || !requireOpen()) return;
    const key = longNoteKey(scoring, athleteId);
    const sent = next.length > LIMITS.note ? next.trim() : next;
    if (sent.length > LIMITS.note) return preferences.set(key, next);
    if (!submit([note({ tryoutId: scoring.tryoutId, athleteId }, sent)])) return;
    setTyped({ athleteId, text: next });
    preferences.set(key, undefined);
  }

  return (
    <Field
      label="Note"
      placeholder="Optional"
      hint={athlete?.notes && `From the roster: ${athlete.notes}`}
      multiline
      counter
      limit={LIMITS.note}
      value={text ?? ''}
      onChangeText={save}
      onFocus={() => setTyped({ athleteId: scoring.now.athlete?.id })}
      onBlur={() => setTyped(undefined)}
    />
  );
}

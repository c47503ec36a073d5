import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { athleteFields } from '@/core/fields/schemas';
import type { CheckInEdits, Desk } from '@/core/checkIn/desk';
import type { ListedAthlete } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';

interface Props {
  /** In a new object after each check-in. */
  reading: { desk: Desk };
  athlete: ListedAthlete;
  isRated: boolean;
  onSave(edits: CheckInEdits): void;
  onClose(): void;
}

function adviceOn(
  { desk }: Props['reading'],
  athlete: ListedAthlete,
  bib: string,
): { inUse: string; free: string } | undefined {
  const [other] = desk.othersWith(athlete, bib);
  return (
    other && {
      inUse: `Bib ${bib} already belongs to ${fullName(other)}.`,
      free: desk.nextFreeBib(athlete),
    }
  );
}

/** For a typed bib, an absence, or taking a check-in back. */
export function CheckInSheet({ reading, athlete, isRated, onSave, onClose }: Props): ReactElement {
  const { attendance } = athlete;
  const [typed, setTyped] = useState(() =>
    attendance === 'here' ? (athlete.bib ?? '') : reading.desk.bibFor(athlete),
  );
  const { data: bib, error } = athleteFields.shape.bib.safeParse(typed.replace(/^\s*#/, ''));
  const advice = bib ? adviceOn(reading, athlete, bib) : undefined;
  const saveTitle = attendance === 'here' ? 'Save' : 'Check in';

  function save(): void {
    if (!error) onSave({ attendance: 'here', bib });
  }

  return (
    <Sheet titleIsName title={fullName(athlete)} onClose={onClose}>
      <Field
        label="Bib"
        hint="For this tryout only."
        value={typed}
        error={error?.issues[0]?.message ?? advice?.inUse}
        onChangeText={setTyped}
        onSubmitEditing={save}
        // A bib may have letters. On iOS this keypad opens on its digits.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
      />
      {advice && (
        <LinkButton
          title={`Use ${advice.free}, the next free bib`}
          onPress={() => setTyped(advice.free)}
        />
      )}
      <Button title={advice ? `${saveTitle} anyway` : saveTitle} onPress={save} />
      {isRated ? (
        <Notice>They have ratings, so they count as here.</Notice>
      ) : (
        <ButtonRow>
          {attendance && (
            <Button
              title="Not here yet"
              variant="quiet"
              onPress={() => onSave({ attendance: null, ...returnedBib(athlete) })}
            />
          )}
          {attendance !== 'absent' && (
            <Button
              title="Mark absent"
              variant="quiet"
              onPress={() => onSave({ attendance: 'absent' })}
            />
          )}
        </ButtonRow>
      )}
    </Sheet>
  );
}

/** A walk-up keeps theirs, since it may be all that is known of them. */
function returnedBib({ walkUp }: ListedAthlete): CheckInEdits {
  return walkUp ? {} : { bib: null };
}

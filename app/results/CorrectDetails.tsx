import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { KEPT_FIELDS } from '@/core/fields/athlete';
import { editedFields } from '@/core/fields/editedFields';
import type { TryoutRow } from '@/core/league/rows';
import type { ListedAthlete } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';
import { validateWith } from '@/hooks/validateWith';
import { keptForm, textsOf } from '../athletes/athleteForm';
import { AthleteInputs } from '../athletes/AthleteInputs';
import { useListing } from '../athletes/useListing';

interface Props {
  leagueId: string;
  tryout: TryoutRow;
  athlete: ListedAthlete;
  onClose(): void;
}

/** Corrects what a tryout has kept of a child since it closed. */
export function CorrectDetails({ leagueId, tryout, athlete, onClose }: Props): ReactElement {
  const list = useListing(leagueId);
  const form = useFormik({
    initialValues: textsOf(athlete),
    validate: validateWith(keptForm),
    onSubmit(values) {
      const edits = editedFields(athlete, keptForm.parse(values));
      const outcome = `${fullName(athlete)} corrected in ${tryout.name}`;
      if (!edits || list(tryout.id, [{ ...edits, athleteId: athlete.id }], outcome)) onClose();
    },
  });
  return (
    <Dialog
      title="Correct details"
      message={`This is for ${tryout.name} only. Another age group changes the ranks in both.`}
      confirmLabel="Save"
      onConfirm={form.submitForm}
      onCancel={onClose}
    >
      <FormikProvider value={form}>
        <AthleteInputs fields={KEPT_FIELDS} onDone={form.submitForm} />
      </FormikProvider>
    </Dialog>
  );
}

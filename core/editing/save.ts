import type { z } from 'zod';
import type { NewChange, Payload } from '../changes/change';
import { editedFields } from '../editedFields';
import { tryoutFields } from '../fields';
import type { Setup } from '../reading/setup';
import { isSameScale, type Scale, type ScaleChoice } from '../scale';
import type { Draft, NewId } from './draft';
import { eventChanges } from './saveEvents';
import { scaleOf, stepLabelsOf } from './scaleDraft';

export interface Saving {
  leagueId: string;
  /** What the form was opened with. */
  opened: Draft;
  /** What it holds now, which has no problem left. */
  draft: Draft;
  /** The tryout as this device has it now, unless it is new. */
  stored: Setup | undefined;
}

/** The owner's answer about earlier ratings. */
export interface ScaleConfirmation {
  confirmScale: ScaleChoice;
}

function fieldsOf({ name, date, scale }: Draft): z.output<typeof tryoutFields> {
  const stepLabels = stepLabelsOf(scale);
  return tryoutFields.parse({
    ...scale,
    name,
    date,
    stepLabels: stepLabels.length > 0 ? stepLabels : null,
  });
}

/** The scale that saving would change a stored tryout to, if any. */
export function changedScale({ opened, draft, stored }: Saving): Scale | undefined {
  const scale = scaleOf(draft.scale);
  const isEdited = !isSameScale(scale, scaleOf(opened.scale));
  return stored && isEdited && !isSameScale(scale, stored.scale) ? scale : undefined;
}

function scaleFields({ min, max, step }: Scale): Partial<Payload<'tryout', 'upsert'>> {
  return { scaleMin: min, scaleMax: max, scaleStep: step };
}

/** Only what the form changed, so that another device's edits of other fields stand. */
export function saveChanges(
  saving: Saving,
  newId: NewId,
  confirmation?: ScaleConfirmation,
): NewChange[] {
  const { leagueId, opened, draft, stored } = saving;
  const upsert = (fields: Partial<Payload<'tryout', 'upsert'>>): NewChange => ({
    entity: 'tryout',
    op: 'upsert',
    payload: { id: draft.id, ...fields },
  });
  const ofEvents = eventChanges(opened, draft, stored?.events ?? [], newId);
  if (!stored) {
    return [
      upsert({ leagueId, ...fieldsOf(draft), ...scaleFields(scaleOf(draft.scale)) }),
      ...ofEvents,
    ];
  }

  const edits = editedFields(fieldsOf(opened), fieldsOf(draft));
  const scale = changedScale(saving);
  if (!scale) return edits ? [upsert(edits), ...ofEvents] : ofEvents;

  // The server may refuse the scale. Its labels then go with it, and the name and date do not.
  // It comes after the deletes, since the owner's count left their ratings out.
  const { lowLabel, highLabel, stepLabels, ...details } = edits ?? {};
  return [
    ...(Object.keys(details).length > 0 ? [upsert(details)] : []),
    ...ofEvents,
    upsert({ ...scaleFields(scale), lowLabel, highLabel, stepLabels, ...confirmation }),
  ];
}

import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Unavailable } from '@/components/Unavailable';
import { WithLeague } from '@/components/WithLeague';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { AthleteFields } from '@/core/fields/schemas';
import { editedFields } from '@/core/fields/editedFields';
import { joinFacts } from '@/core/text/phrases';
import { DETAIL_FIELDS, EXTRA_FIELDS } from '@/core/fields/athlete';
import { knownChildren } from '@/core/reading/athletes';
import { areDifferent, type Child } from '@/core/reading/children';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { fullName, isNamed } from '@/core/reading/names';
import { KnownAthletes } from '@/core/roster/duplicates';
import { extrasOf } from '@/core/rules/extraColumns';
import { editing, tellingApart } from '@/core/roster/merging';
import { nearMatcher } from '@/core/roster/near';
import { useAnswer } from '@/hooks/useAnswer';
import type { OpenLeague } from '@/hooks/useLeague';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { validateWith } from '@/hooks/validateWith';
import type { ScreenProps } from '../navigation/routes';
import { useShowList } from '../navigation/useShowList';
import { athleteForm, formFor, textsOf, type AthleteValues } from './athleteForm';
import { AthleteInputs } from './AthleteInputs';
import { DeleteAthleteDialog } from './DeleteAthleteDialog';
import { bibAndFacts } from './facts';
import { MergedAthletes } from './MergedAthletes';
import { MergeSheet } from './MergeSheet';
import { useCorrectionOffer } from './useCorrectionOffer';
import { useMerge } from './useMerge';

export function AthleteFormScreen({ route }: ScreenProps<'AthleteForm'>): ReactElement {
  const { leagueId, athleteId } = route.params;
  return (
    <WithLeague leagueId={leagueId} ownerOnly>
      {(open) => <AthleteLoader key={athleteId} {...open} athleteId={athleteId} />}
    </WithLeague>
  );
}

function AthleteLoader({ athleteId, ...open }: OpenLeague & { athleteId?: string }): ReactElement {
  const now = useAnswer(open.view, () => (athleteId ? open.view.athlete(athleteId) : undefined));
  // A pull must not change the form under the owner's hands. A merge or a separation must, or
  // saving would erase notes that the form never showed.
  const [athlete, setAthlete] = useState(now);
  if (now && now.mergedIds?.join() !== athlete?.mergedIds?.join()) setAthlete(now);
  if (athleteId && !athlete) return <Unavailable thing="Athlete" />;
  return <AthleteForm {...open} athlete={athlete} />;
}

function AthleteForm({ view, league, athlete }: OpenLeague & { athlete?: Child }): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const submit = useSubmit(league.id);
  const merge = useMerge(view);
  const offerCorrection = useCorrectionOffer(view);
  const offerUndo = useUndoToast(league.id);
  const confirm = useConfirm();
  const toast = useToast();
  const firstInput = useRef<TextInput>(null);
  const [addsAnother, setAddsAnother] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isMerging, setIsMerging] = useState(false);
  const walkUp = athlete && !isNamed(athlete) ? athlete.walkUp : undefined;
  // One id for each empty form, so that a double tap on Save adds one athlete.
  const [id, setId] = useState(() => athlete?.id ?? client.newId());

  const extraFields = extrasOf(league.extraColumns).map(({ cell, heading }) => [
    cell,
    { ...EXTRA_FIELDS[cell], label: heading },
  ]);

  const form = useFormik<AthleteValues>({
    initialValues: textsOf(athlete),
    validate: (values) => validateWith<AthleteValues>(formFor(values, athlete?.notes))(values),
    onSubmit: (values) => save(formFor(values, athlete?.notes).parse(values)),
  });
  const allowLeaving = useUnsavedGuard(form.dirty);
  const showUnderTyped = useEffectEvent((values: AthleteValues) => {
    const typed = editedFields(form.initialValues, form.values);
    form.resetForm({ values });
    if (typed) void form.setValues({ ...values, ...typed });
  });
  useEffect(() => showUnderTyped(textsOf(athlete)), [athlete]);

  function leave(): void {
    allowLeaving();
    // A walk-up is also named from a tryout's results.
    if (walkUp) navigation.goBack();
    else showList('Athletes', { leagueId: league.id });
  }

  function nearestTo(fields: AthleteFields): Child | undefined {
    const others = view.read(knownChildren).filter((other) => other.id !== id && isNamed(other));
    const near = nearMatcher(others, (other) => other)(fields);
    return near.find(({ one }) => !view.read(areDifferent, id, one.id))?.one;
  }

  async function acceptsDuplicate(fields: AthleteFields, edits: object): Promise<boolean> {
    const hasEdited = (...names: string[]): boolean => names.some((name) => name in edits);
    const known = new KnownAthletes(view.athletes().filter((other) => other.id !== id));
    const near = !walkUp && hasEdited('firstName', 'lastName', 'birthYear') && nearestTo(fields);
    const message =
      (hasEdited('bib', 'ageGroup') && known.bibInUse(fields, 'ageGroup')) ||
      (near &&
        (known.namesake(fields) ??
          `This may be ${joinFacts(fullName(near), bibAndFacts(near), near.offRoster && 'Off the roster')}.`));
    if (!message) return true;
    return confirm({
      title: 'Possible duplicate',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  /** What has been typed goes with the merge, so that a name or a note is not lost. */
  async function mergeInto(kept: Child): Promise<void> {
    const typed = Object.entries(editedFields(form.initialValues, form.values) ?? {});
    const { data, error } = athleteForm.partial().safeParse(Object.fromEntries(typed));
    setIsMerging(false);
    if (error) return void toast(error.issues[0]!.message, 'error');
    const extra = { ...athlete, ...data } as Child;
    if (await merge([{ extra, kept }], typed.length > 0 ? [editing({ id, ...data })] : [])) leave();
  }

  const isSameChild = (kept: Child): Promise<boolean> =>
    confirm({
      title: 'Already on the roster?',
      message: joinFacts(fullName(kept), bibAndFacts(kept)),
      confirmLabel: 'Same child',
      cancelLabel: 'A different child',
    });

  function setOffRoster(offRoster: boolean): void {
    if (!submit([editing({ id, offRoster })])) return;
    const outcome = offRoster ? 'is off the roster, and stays in past results' : 'is on the roster';
    offerUndo(`${fullName(athlete!)} ${outcome}`, [editing({ id, offRoster: !offRoster })]);
    showList('Athletes', { leagueId: league.id });
  }

  async function save(fields: AthleteFields): Promise<void> {
    const edits = athlete ? editedFields(athlete, fields) : { ...fields, leagueId: league.id };
    if (!edits) return leave();
    // A walk-up who is given the name of someone on the roster is most likely that child.
    const near = walkUp && nearestTo(fields);
    if (near && (await isSameChild(near))) return mergeInto(near);
    if (!(await acceptsDuplicate(fields, edits))) return;
    const apart = near ? [tellingApart(id, near.id, 'upsert')] : [];
    if (!submit([editing({ id, ...edits }), ...apart])) return;

    toast(`${fullName(fields)} ${athlete ? 'saved' : 'added'}`, 'success');
    if (athlete) await offerCorrection(id, edits);
    if (!addsAnother) return leave();
    setId(client.newId());
    form.resetForm({ values: textsOf({ ageGroup: fields.ageGroup }) });
    firstInput.current?.focus();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <Header
            title={walkUp ? 'Name the walk-up' : athlete ? 'Edit athlete' : 'New athlete'}
            subtitle={league.name}
            word={athlete?.bib ?? walkUp?.bib ?? 'Athlete'}
            onBack={navigation.goBack}
          />
        }
        banner={<SyncBanner />}
        footer={<Button title="Save" onPress={form.submitForm} />}
      >
        {walkUp && (
          <>
            <Notice>
              A coach added #{walkUp.bib} at{' '}
              {view.setup(walkUp.tryoutId)?.tryout.name ?? 'a tryout'}. Enter their name or, if they
              are on the roster already, match them.
            </Notice>
            <Button
              title="Match to the roster"
              variant="quiet"
              onPress={() => setIsMerging(true)}
            />
          </>
        )}
        <AthleteInputs
          fields={{ ...DETAIL_FIELDS, ...Object.fromEntries(extraFields) }}
          firstInput={firstInput}
          autoFocus={!athlete}
          onDone={form.submitForm}
        />
        {athlete ? (
          <>
            <MergedAthletes view={view} athleteId={id} />
            <View>
              {!walkUp && (
                <LinkButton
                  title="Merge into another athlete"
                  icon="git-merge"
                  onPress={() => setIsMerging(true)}
                />
              )}
              <LinkButton
                title={athlete.offRoster ? 'Put back on the roster' : 'Take off the roster'}
                icon={athlete.offRoster ? 'user-plus' : 'user-minus'}
                onPress={() => setOffRoster(!athlete.offRoster)}
              />
              <LinkButton
                title="Delete athlete"
                icon="trash-2"
                color="error"
                onPress={() => setIsDeleting(true)}
              />
            </View>
          </>
        ) : (
          <Choice
            kind="checkbox"
            title="Add another after this one"
            checked={addsAnother}
            onPress={() => setAddsAnother(!addsAnother)}
          />
        )}
      </Screen>
      {athlete && isMerging && (
        <MergeSheet
          view={view}
          athlete={athlete}
          onClose={() => setIsMerging(false)}
          onPick={mergeInto}
        />
      )}
      {athlete && isDeleting && (
        <DeleteAthleteDialog
          view={view}
          athlete={athlete}
          onCancel={() => setIsDeleting(false)}
          onDeleted={() => {
            setIsDeleting(false);
            leave();
          }}
        />
      )}
    </FormikProvider>
  );
}

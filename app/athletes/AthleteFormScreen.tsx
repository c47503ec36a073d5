import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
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
import type { AthleteRow } from '@/core/league/rows';
import { fullName, isNamed } from '@/core/reading/names';
import { likelyDoubles } from '@/core/roster/doubles';
import { KnownAthletes } from '@/core/roster/duplicates';
import type { OpenLeague } from '@/hooks/useLeague';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { validateWith } from '@/hooks/validateWith';
import type { ScreenProps } from '../navigation/routes';
import { useShowList } from '../navigation/useShowList';
import { athleteForm, valuesOf, type AthleteValues } from './athleteForm';
import { AthleteInputs } from './AthleteInputs';
import { DeleteAthleteDialog } from './DeleteAthleteDialog';
import { bibAndFacts } from './facts';
import { MergedAthletes } from './MergedAthletes';
import { MergeSheet } from './MergeSheet';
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
  // Read once: a pull must not change the form, or what counts as edited, under the owner's hands.
  const [athlete] = useState(() => (athleteId ? open.view.athlete(athleteId) : undefined));
  if (athleteId && !athlete) return <Unavailable thing="Athlete" />;
  return <AthleteForm {...open} athlete={athlete} />;
}

const IDENTITY: readonly (keyof AthleteFields)[] = [
  'firstName',
  'lastName',
  'bib',
  'birthYear',
  'ageGroup',
];

function AthleteForm({
  view,
  league,
  athlete,
}: OpenLeague & { athlete?: AthleteRow }): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const submit = useSubmit(league.id);
  const merge = useMerge(league.id);
  const confirm = useConfirm();
  const toast = useToast();
  const firstInput = useRef<TextInput>(null);
  const [addsAnother, setAddsAnother] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isMerging, setIsMerging] = useState(false);
  const walkUp = athlete && !isNamed(athlete) ? athlete.walkUp : undefined;
  // One id for each empty form, so that a double tap on Save adds one athlete.
  const [id, setId] = useState(() => athlete?.id ?? client.newId());

  const form = useFormik<AthleteValues>({
    initialValues: valuesOf(athlete),
    validate: validateWith(athleteForm),
    onSubmit: (values) => save(athleteForm.parse(values)),
  });
  const allowLeaving = useUnsavedGuard(form.dirty);

  function leave(): void {
    allowLeaving();
    // A walk-up is also named from a tryout's results.
    if (walkUp) navigation.goBack();
    else showList('Athletes', { leagueId: league.id });
  }

  async function acceptsDuplicate(fields: AthleteFields): Promise<boolean> {
    const others = view.athletes().filter((other) => other.id !== id);
    const known = new KnownAthletes(others);
    const message = known.bibInUse(fields, 'ageGroup') ?? (!walkUp && known.namesake(fields));
    if (!message) return true;
    return confirm({
      title: 'Possible duplicate',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  /** A walk-up who is given the name of someone on the roster is most likely that child. */
  async function isMatchedByName(
    unnamed: AthleteRow,
    { firstName, lastName, birthYear }: AthleteFields,
  ): Promise<boolean> {
    const named = { ...unnamed, firstName, lastName, birthYear: birthYear ?? undefined };
    const kept = likelyDoubles([...view.athletes(), named]).find(
      ({ extra }) => extra === named,
    )?.kept;
    if (!kept) return false;
    const isSame = await confirm({
      title: 'Already on the roster?',
      message: joinFacts(fullName(kept), bibAndFacts(kept)),
      confirmLabel: 'Same child',
      cancelLabel: 'A different child',
    });
    return isSame && merge([{ extra: unnamed, kept }]);
  }

  async function save(fields: AthleteFields): Promise<void> {
    const edits = athlete ? editedFields(athlete, fields) : { ...fields, leagueId: league.id };
    if (!edits || (athlete && walkUp && (await isMatchedByName(athlete, fields)))) return leave();
    if (IDENTITY.some((field) => field in edits) && !(await acceptsDuplicate(fields))) return;
    if (!submit([{ entity: 'athlete', op: 'upsert', payload: { id, ...edits } }])) return;

    toast(`${fullName(fields)} ${athlete ? 'saved' : 'added'}`, 'success');
    if (!addsAnother) return leave();
    setId(client.newId());
    form.resetForm({ values: valuesOf({ ageGroup: fields.ageGroup }) });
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
        <AthleteInputs firstInput={firstInput} autoFocus={!athlete} onDone={form.submitForm} />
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
          onMerged={() => {
            setIsMerging(false);
            leave();
          }}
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

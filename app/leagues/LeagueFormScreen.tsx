import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { WithLeague } from '@/components/WithLeague';
import { useClient } from '@/context/session';
import { editedFields } from '@/core/fields/editedFields';
import { leagueFields } from '@/core/fields/schemas';
import type { LeagueRow } from '@/core/league/rows';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { validateWith } from '@/hooks/validateWith';
import type { ScreenProps } from '../navigation/routes';
import { useShowList } from '../navigation/useShowList';

export function LeagueFormScreen({ route }: ScreenProps<'LeagueForm'>): ReactElement {
  const leagueId = route.params?.leagueId;
  if (!leagueId) return <LeagueForm />;
  return (
    <WithLeague leagueId={leagueId} ownerOnly>
      {({ league }) => <LeagueForm league={league} />}
    </WithLeague>
  );
}

function LeagueForm({ league }: { league?: LeagueRow }): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  // Chosen once, so that a double tap on Save makes one league.
  const [id] = useState(() => league?.id ?? client.newId());
  // Read once: a pull must not change what counts as edited.
  const [opened] = useState<Partial<LeagueRow>>(league ?? {});
  const submit = useSubmit(id);
  const sport = useRef<TextInput>(null);
  const season = useRef<TextInput>(null);

  const form = useFormik({
    initialValues: {
      name: opened.name ?? '',
      sport: opened.sport ?? '',
      season: opened.season ?? '',
    },
    validate: validateWith(leagueFields),
    onSubmit: (values) => save(editedFields(opened, leagueFields.parse(values))),
  });
  const allowLeaving = useUnsavedGuard(form.dirty);

  function save(edits: Partial<z.output<typeof leagueFields>> | undefined): void {
    if (edits && !submit([{ entity: 'league', op: 'upsert', payload: { id, ...edits } }])) return;
    allowLeaving();
    showList('League', { leagueId: id });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <Header
            title={league ? 'Edit league' : 'New league'}
            subtitle={league?.name ?? 'For your athletes and tryouts.'}
            word="League"
            onBack={() => navigation.goBack()}
          />
        }
        banner={<SyncBanner />}
        footer={<Button title="Save" onPress={form.submitForm} />}
      >
        <FormField
          name="name"
          label="Name"
          autoFocus={!league}
          {...LEADS_ON}
          onSubmitEditing={() => sport.current?.focus()}
        />
        <FormField
          ref={sport}
          name="sport"
          label="Sport"
          placeholder="Optional"
          {...LEADS_ON}
          onSubmitEditing={() => season.current?.focus()}
        />
        <FormField
          ref={season}
          name="season"
          label="Season"
          placeholder="Optional"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </Screen>
    </FormikProvider>
  );
}

const LEADS_ON = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

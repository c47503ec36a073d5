import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { Overlay } from '@/components/ui/Overlay';
import { newcomer } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { Client } from '@/sync/client';
import { rating } from '@/sync/newChanges';
import { testEnvironment } from '../support/environment';
import { renderApp, signInWithLeague } from './renderApp';
import { control, PATIENTLY, press } from './user';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.setTimeout(240_000);

const TRYOUT = ['Spring U10', 'Day one'];
const SCORE = ['Score', 'Day one'];

/** The way to a screen, then each of its dialogs and sheets: its title, and the way to it. */
const SCREENS = {
  Account: [['Account'], ['Your name', 'Edit name'], ['Delete account?', 'Delete account']],
  League: [['Spring U10'], ['Delete league?', 'Delete']],
  Coaches: [
    ['Spring U10', 'Coaches'],
    ['Revoke code?', /^Revoke /],
  ],
  Athletes: [
    ['Spring U10', 'Athletes'],
    ['1 likely double', 'Review'],
  ],
  Athlete: [
    ['Spring U10', 'Athletes', 'Mina Okoro'],
    [/^Merge/, 'Merge into another athlete'],
    [/^Delete/, 'Delete athlete'],
  ],
  Import: [
    ['Spring U10', 'Athletes', 'Import CSV', 'Choose file'],
    ['Header row', /^Header: /],
    ['Column for bib', /^Bib: /],
  ],
  'New tryout': [
    ['Spring U10', 'New tryout'],
    ['Earlier tryouts', /earlier/i],
    ['Paste a form', /^Paste/],
  ],
  Editor: [
    [...TRYOUT, 'Edit tryout'],
    [/Agility/, 'Options for Agility'],
    [/^Delete Agility/, 'Options for Agility', 'Delete skill'],
    [/scale/, '1–10', 'Save'],
  ],
  Tryout: [
    TRYOUT,
    [/^Close/, 'Close tryout'],
    ['Sort and filter', 'Results', 'Sort and filter'],
    ['Mina Okoro', /Mina Okoro/],
    ['Coaches', 'Coaches'],
  ],
  'Check-in': [
    [...TRYOUT, 'Check in'],
    ['Mina Okoro', 'Bib or absence: Mina Okoro'],
  ],
  Score: [
    SCORE,
    ['My station', /^My station/],
    [/./, 'Jump by bib'],
    [/^Sprint 40m/, 'Sprint 40m: empty'],
    ['Accuracy', 'What to look for in Accuracy'],
    ['Accuracy', 'All steps of Accuracy'],
    ['Move ratings to', /^Wrong athlete/],
    ['Move ratings?', /^Wrong athlete/, '1', '2', 'Go'],
    ['Choose a skill', 'By skill', /^Change skill/],
  ],
};

/** A league in which every one of them has a reason to open. */
async function renderFullLeague() {
  const { api, otherDevice, leagueId, tryoutId, athleteIds, skillIds } = await signInWithLeague();
  const rubric = [{ from: 1, to: 5, text: 'Hits the target' }];
  const double = { firstName: 'Tess', lastName: 'Lindqvist', birthYear: 2016 };
  otherDevice.submit(leagueId, [
    upsert('skill', { id: skillIds[0], kind: 'measure', measure: { unit: 's' } }),
    upsert('skill', { id: skillIds[2], rubric, guidance: 'Watch the follow-through.'.repeat(5) }),
    upsert('athlete', { id: otherDevice.newId(), leagueId, ...double }),
    rating({ tryoutId, athleteId: athleteIds[0] }, skillIds[1], 4),
  ]);
  await otherDevice.syncNow();
  const { code } = await otherDevice.online((mine) => mine.createInvite(leagueId));
  await api.as((await api.signUp(newcomer())).token).join(code);
  const file = new File(Paths.cache, 'picked.csv');
  file.create({ overwrite: true });
  file.write('Name,Bib\nAda Finch,3');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'Roster.csv' }] });
  renderApp(testEnvironment(api));
}

const topLayer = () => screen.UNSAFE_queryAllByType(Overlay).at(-1);

function goBack(layer) {
  if (Platform.OS === 'android') layer.findAllByType(Modal)[0].props.onRequestClose();
  else layer.findAllByType(KeyboardAvoidingView)[0].props.onAccessibilityEscape();
}

test.each(Object.entries(SCREENS))(
  '%s: Android’s Back, or VoiceOver’s escape, closes each dialog and sheet and changes nothing',
  async (_screen, [way, ...layers]) => {
    await renderFullLeague();
    for (const name of way) await press(name);
    const submit = jest.spyOn(Client.prototype, 'submit').mockClear();
    for (const [title, ...steps] of layers) {
      for (const name of steps) await press(name);
      await waitFor(() => expect(topLayer()?.props.label).toMatch(title), PATIENTLY);
      // One at a time, where a dialog lies over a sheet.
      for (let open = screen.UNSAFE_getAllByType(Overlay).length; open > 0; open--) {
        await act(async () => goBack(topLayer()));
        await waitFor(
          () => expect(screen.UNSAFE_queryAllByType(Overlay).length).toBe(open - 1),
          PATIENTLY,
        );
      }
      expect(await control(steps[0])).toBeOnTheScreen();
    }
    expect(submit).not.toHaveBeenCalled();
  },
);

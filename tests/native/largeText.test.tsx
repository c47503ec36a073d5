import { screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { upsert } from '@/scripts/lib/leaguePlan';
import { testEnvironment } from '../support/environment';
import { renderApp, signInWithLeague } from './renderApp';
import { control, press, see } from './user';

// Jest lays nothing out, so these tests check the sizes that the screens ask for.

const WINDOW = { width: 375, height: 667, scale: 2, fontScale: Platform.OS === 'ios' ? 3.571 : 2 };

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const hostsAround = (node) =>
  node ? [...(typeof node.type === 'string' ? [node] : []), ...hostsAround(node.parent)] : [];

/** Each text that would outgrow a box of fixed height, or whose room would crowd out its line. */
function misfits() {
  const texts = screen.getAllByText(/./, { includeHiddenElements: true });
  return texts.flatMap((text) => {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, children } = text.props;
    const zoom = allowFontScaling ? Math.min(WINDOW.fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight = fontSize, minWidth = 0 } = styleOf(text);
    const boxes = hostsAround(text).map(styleOf);
    const faults = {
      'grows without limit': zoom > 2,
      'is cut off': boxes.some(({ height }) => height > 0 && height < lineHeight * zoom),
      'takes over half the line': minWidth > WINDOW.width / 2,
      'is wider than the window': boxes.some(({ flexBasis }) => flexBasis > WINDOW.width),
    };
    return Object.keys(faults)
      .filter((fault) => faults[fault])
      .map((fault) => `"${children}" ${fault}`);
  });
}

test('at the largest system text, the scoring screens fit and a coach can rate', async () => {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  const { api, otherDevice, leagueId, eventId, skillIds } = await signInWithLeague();
  otherDevice.submit(leagueId, [
    upsert('skill', {
      id: otherDevice.newId(),
      eventId,
      name: 'Dash',
      kind: 'measure',
      measure: { unit: 's', attempts: 3 },
    }),
    upsert('skill', { id: skillIds[1], rubric: [{ from: 1, to: 5, text: 'Quick turns' }] }),
  ]);
  await otherDevice.syncNow();
  renderApp(testEnvironment(api));
  for (const name of ['Spring U10', 'Day one']) await press(name);
  await see('Ready to go offline');
  expect(misfits()).toEqual([]);

  for (const name of ['Mina Okoro', 'Agility: 4']) await press(name);
  await see('Quick turns');
  await see(/^Average 4/);
  expect(misfits()).toEqual([]);
  const scrolls = (node) => hostsAround(node).some(({ type }) => type === 'RCTScrollView');
  expect(scrolls(await control(/^My station/))).toBe(true);
  expect(scrolls(await control('Accuracy: 5'))).toBe(true);
  expect(scrolls(await control(/^Next athlete/))).toBe(false);

  await press('Dash, attempt 1: empty');
  await control('Decimal point');
  expect(misfits()).toEqual([]);
  for (const name of ['Close', 'Jump by bib']) await press(name);
  await control('Erase');
  expect(misfits()).toEqual([]);

  for (const name of ['Close', 'By skill', /^Change skill/, 'Agility']) await press(name);
  await control('Change skill: Agility');
  expect(screen.getAllByRole('checkbox', { name: 'Agility: 4' })).toHaveLength(3);
  expect(misfits()).toEqual([]);
}, 240_000);

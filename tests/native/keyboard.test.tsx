import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { renderWithLeague } from './renderApp';
import { control, press, type } from './user';

// Jest lays nothing out, so these tests play the system: they say where things are, and follow what
// the app then asks for.

jest.setTimeout(240_000);

const WINDOW = 667;
const KEYBOARD = 300;
/** What the header, or a sheet's handle and the gap above it, take from the window. */
const ABOVE = 80;
const FIELD = 96;

const layOut = (element, height) =>
  act(async () => {
    const layout = { x: 0, y: 0, width: 375, height };
    fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout } });
  });

function around(element, kind) {
  while (element.type !== kind) element = element.parent;
  return element;
}

function moveKeyboard(way: 'Show' | 'Hide') {
  const height = way === 'Show' ? KEYBOARD : 0;
  const event = { endCoordinates: { screenX: 0, screenY: WINDOW - height, width: 375, height } };
  return act(async () => {
    for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${when}${way}`, event);
  });
}

/** Taps a field that lies `top` down its scroll view and ends that. Returns where it then shows. */
async function openKeyboardOver(label: string, top: number) {
  const input = await control(label);
  const scroller = around(input, ScrollView);
  const [frame] = around(input, KeyboardAvoidingView).children;
  let room = WINDOW - ABOVE;
  // A scroll view goes no further than its content allows at that moment.
  const clamp = (y) => Math.max(0, Math.min(y, top + FIELD + 60 - room));
  let offset = clamp(Infinity);
  scroller.instance.scrollTo = ({ y }) => (offset = clamp(y));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (content, done) =>
      content === scroller.props.innerViewRef.current && done(0, top, 375, FIELD),
  });
  scroller.props.innerViewRef.current = {};

  await layOut(frame, WINDOW);
  await moveKeyboard('Show');
  const { paddingBottom } = StyleSheet.flatten(frame.props.style);
  room -= paddingBottom;
  const nativeEvent = { layout: { height: room } };
  await act(async () => scroller.props.onLayout({ nativeEvent }));
  expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');
  return { top: ABOVE + top - offset, bottom: ABOVE + top + FIELD - offset, offset };
}

function expectAboveKeyboard({ top, bottom }) {
  expect(top).toBeGreaterThanOrEqual(ABOVE);
  expect(bottom).toBeLessThanOrEqual(WINDOW - KEYBOARD);
}

afterEach(() => moveKeyboard('Hide'));

test('the note stays above the keyboard, and what was typed stays when that closes', async () => {
  await renderWithLeague();
  for (const name of ['Score', 'Day one']) await press(name);
  expectAboveKeyboard(await openKeyboardOver('Note', 900));
  await type('Note', 'Quick feet');
  await moveKeyboard('Hide');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quick feet');
  await press(/^Next athlete/);
  expect(await screen.findByRole('heading', { name: 'José Peña' })).toBeOnTheScreen();
});

test('a field low in a skill’s sheet stays above the keyboard', async () => {
  await renderWithLeague();
  for (const name of ['Spring U10', 'New tryout']) await press(name);
  await type('New skill', 'Power\nBunting');
  for (const name of ['Options for Bunting', 'Measurement']) await press(name);
  expectAboveKeyboard(await openKeyboardOver('Unit', 420));
});

test('a field at the top of the sheet for pasting stays above the keyboard, with its title', async () => {
  await renderWithLeague();
  for (const name of ['Spring U10', 'New tryout', 'Paste a form']) await press(name);
  const place = await openKeyboardOver('Your form', 110);
  expectAboveKeyboard(place);
  expect(place.offset).toBe(0);
});

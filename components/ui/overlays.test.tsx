import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { DialogProvider, useConfirm } from '@/context/dialogs';
import { ToastProvider, useToast } from '@/context/toasts';
import { DialogHost } from './DialogHost';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { ToastSlot } from './ToastSlot';

function wrapper({ children }) {
  return (
    <ToastProvider>
      <DialogProvider>
        {children}
        <DialogHost />
        <ToastSlot layer="screen" />
      </DialogProvider>
    </ToastProvider>
  );
}

function ask(times) {
  const confirm = renderHook(useConfirm, { wrapper }).result.current;
  const answers = [];
  act(() => {
    while (answers.length < times) answers.push(confirm({ title: 'Sure?', confirmLabel: 'Yes' }));
  });
  return Promise.all(answers);
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.useRealTimers());

test.each([
  ['Yes', true],
  ['Cancel', false],
])('%s answers a question with %s', async (button, answer) => {
  const answers = ask(1);
  press(button);
  expect(await answers).toEqual([answer]);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a question asked twice is confirmed once', async () => {
  const answers = ask(2);
  press('Yes');
  expect(await answers).toEqual([false, true]);
});

test('a new toast gets its full time, then goes', () => {
  jest.useFakeTimers();
  const toast = renderHook(useToast, { wrapper }).result.current;
  for (const text of ['First', 'Second']) {
    act(() => toast(text));
    act(() => jest.advanceTimersByTime(3000));
  }
  expect(screen.getByText('Second')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Second')).toBeNull();
});

test('a toast with an action stays longer, and gives way to what the action says', () => {
  jest.useFakeTimers();
  const toast = renderHook(useToast, { wrapper }).result.current;
  act(() => toast('Deleted', 'info', { title: 'Undo', onPress: () => toast('Restored') }));
  act(() => jest.advanceTimersByTime(9000));
  press('Undo');
  expect(screen.getByText('Restored')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a sheet loads its content and can be closed', async () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Jump" onClose={onClose}>
      <Field label="Bib" />
    </Sheet>,
  );
  expect(await screen.findByLabelText('Bib', {}, { timeout: 60_000 })).toBeOnTheScreen();
  press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
}, 120_000);

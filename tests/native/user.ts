import { act, fireEvent, screen } from '@testing-library/react-native';

/** A screen's code is compiled when it is first shown, which is slow on a cold cache. */
export const PATIENTLY = { timeout: 60_000 };

export const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENTLY);
export const control = (name: string | RegExp) => screen.findByLabelText(name, {}, PATIENTLY);

// Forms validate and save after an await, so these wait inside `act` for what they set off.

export async function press(name: string | RegExp) {
  const found = await control(name);
  await act(async () => void fireEvent.press(found));
}

export async function type(label: string, text: string) {
  const found = await control(label);
  await act(async () => fireEvent.changeText(found, text));
}

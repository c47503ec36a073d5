import type { TextInput } from 'react-native';

/** Makes a multiline field as tall as its text. On a phone it already is. */
export function fitToText(_field: TextInput | null): void {}

import type { ReactElement } from 'react';
import { isFeet, isTimed, UNFINISHED_TEXT } from '@/core/scoring/measures';
import type { Measure } from '@/core/skills/skill';
import { Key } from '../Keypad';

interface Props {
  measure: Measure;
  text: string;
  /** Adds to the text. */
  press: (key: string) => void;
  /** Replaces it. */
  write: (text: string) => void;
  onUnfinished: () => void;
}

/** The keys that a measure needs beside its digits. */
export function UnitKeys({ measure, text, press, write, onUnfinished }: Props): ReactElement {
  const toggleSign = (): void => write(text.startsWith('-') ? text.slice(1) : `-${text}`);
  return (
    <>
      {isFeet(measure) ? (
        <>
          <Key title="ft" label="Feet" onPress={() => press("'")} />
          <Key title="in" label="Inches" onPress={() => press('"')} />
        </>
      ) : isTimed(measure) ? (
        <Key title=":" label="Colon" onPress={() => press(':')} />
      ) : (
        <Key title="–" label="Minus" onPress={toggleSign} />
      )}
      <Key title={UNFINISHED_TEXT} label="Did not finish" onPress={onUnfinished} />
    </>
  );
}

import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { space } from '@/constants/layout';
import type { Fields } from '@/core/fields/field';

interface Props {
  fields: Fields;
  firstInput?: RefObject<TextInput | null>;
  autoFocus?: boolean;
  /** The return key was pressed on the last one-line field. */
  onDone(): void;
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 160 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  whole: { width: '100%' },
});

// The phone would offer the owner's own name, and correct the children's.
const ONE_LINE = { autoComplete: 'off', autoCorrect: false, submitBehavior: 'submit' } as const;
const NAME = { autoCapitalize: 'words', placeholder: undefined, style: styles.name } as const;

/** How a field differs from an optional line of text. */
const LOOKS: Record<string, Partial<FieldProps>> = {
  firstName: NAME,
  lastName: NAME,
  // A bib may have letters. On iOS this keypad opens on its digits.
  bib: {
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'characters',
    style: styles.half,
  },
  birthYear: { inputMode: 'numeric', style: styles.half },
  notes: { hint: 'Every coach in the league can read these.', multiline: true, counter: true },
};

/** An athlete's fields, inside a formik form. The return key walks through them. */
export function AthleteInputs({ fields, firstInput, autoFocus, onDone }: Props): ReactElement {
  const inputs = useRef<Record<string, TextInput | null>>({});
  const lines = Object.keys(fields).filter((name) => !LOOKS[name]?.multiline);
  return (
    <View style={styles.fields}>
      {Object.entries(fields).map(([name, { label, limit }], place) => {
        const next = lines[lines.indexOf(name) + 1];
        const oneLine = lines.includes(name) && {
          ...ONE_LINE,
          enterKeyHint: next ? ('next' as const) : ('done' as const),
          onSubmitEditing: () => (next ? inputs.current[next]?.focus() : onDone()),
        };
        return (
          <FormField
            key={name}
            ref={place === 0 ? firstInput : (input) => void (inputs.current[name] = input)}
            autoFocus={autoFocus && place === 0}
            placeholder="Optional"
            style={styles.whole}
            {...{ ...oneLine, ...LOOKS[name], name, label, limit }}
          />
        );
      })}
    </View>
  );
}

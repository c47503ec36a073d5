import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { space } from '@/constants/layout';
import { LIMITS } from '@/core/fields/limits';

interface Props {
  firstInput: RefObject<TextInput | null>;
  autoFocus: boolean;
  /** The return key was pressed on the last one-line field. */
  onDone(): void;
}

// The phone would offer the owner's own name, and correct the children's.
const ONE_LINE = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

/** An athlete's fields, inside a formik form. The return key walks through them. */
export function AthleteInputs({ firstInput, autoFocus, onDone }: Props): ReactElement {
  const lastName = useRef<TextInput>(null);
  const bib = useRef<TextInput>(null);
  const birthYear = useRef<TextInput>(null);
  const ageGroup = useRef<TextInput>(null);
  return (
    <>
      <View style={styles.line}>
        <FormField
          {...ONE_LINE}
          ref={firstInput}
          name="firstName"
          label="First name"
          limit={LIMITS.name}
          autoFocus={autoFocus}
          autoCapitalize="words"
          onSubmitEditing={() => lastName.current?.focus()}
          style={styles.name}
        />
        <FormField
          {...ONE_LINE}
          ref={lastName}
          name="lastName"
          label="Last name"
          limit={LIMITS.name}
          autoCapitalize="words"
          onSubmitEditing={() => bib.current?.focus()}
          style={styles.name}
        />
      </View>
      <View style={styles.line}>
        <FormField
          {...ONE_LINE}
          ref={bib}
          name="bib"
          label="Bib"
          placeholder="Optional"
          limit={LIMITS.bib}
          // A bib may have letters. On iOS this keypad opens on its digits.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          onSubmitEditing={() => birthYear.current?.focus()}
          style={styles.number}
        />
        <FormField
          {...ONE_LINE}
          ref={birthYear}
          name="birthYear"
          label="Birth year"
          placeholder="Optional"
          inputMode="numeric"
          onSubmitEditing={() => ageGroup.current?.focus()}
          style={styles.number}
        />
      </View>
      <FormField
        {...ONE_LINE}
        ref={ageGroup}
        name="ageGroup"
        label="Age group"
        placeholder="Optional"
        limit={LIMITS.ageGroup}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
      <FormField
        name="notes"
        label="Notes"
        placeholder="Optional"
        hint="Every coach in the league can read these."
        multiline
        counter
        limit={LIMITS.athleteNotes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  number: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});

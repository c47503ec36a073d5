import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { scaleDraftErrors } from '@/core/editing/problems';
import {
  SCALE_PRESETS,
  scaleName,
  scaleOf,
  stepLabelsOf,
  typedScale,
  validScaleOf,
  withWords,
  wordsFor,
  type ScaleDraft,
} from '@/core/editing/scaleDraft';
import { LIMITS } from '@/core/limits';
import { isSameScale, scaleValues } from '@/core/scale';
import { useEditor } from './editor';
import { ScalePreview } from './ScalePreview';

const STEPS = [1, 0.5];

interface Props {
  draft: ScaleDraft;
  isJudged: boolean;
}

export const ScaleFields = memo(function ScaleFields({ draft, isJudged }: Props): ReactElement {
  const { edit } = useEditor();
  const stepLabels = stepLabelsOf(draft);
  const [showsSteps, setShowsSteps] = useState(stepLabels.length > 0);
  const scale = validScaleOf(draft);
  const errors = scaleDraftErrors(draft);
  const endError = (end: 'min' | 'max'): string | undefined =>
    isJudged || draft[end] ? errors[end] : undefined;

  function set(fields: Partial<ScaleDraft>): void {
    edit((form) => ({ ...form, scale: { ...form.scale, ...fields } }));
  }

  const endField = (end: 'min' | 'max', label: string): ReactElement => (
    <Field
      label={label}
      value={draft[end]}
      error={endError(end)}
      hideError
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(text) => set({ [end]: text })}
      style={styles.field}
    />
  );
  const labelField = (end: 'lowLabel' | 'highLabel', label: string): ReactElement => (
    <Field
      label={label}
      placeholder="Optional"
      value={draft[end]}
      error={errors[end]}
      maxLength={LIMITS.label}
      onChangeText={(text) => set({ [end]: text })}
      style={styles.field}
    />
  );

  return (
    <View style={styles.section}>
      <View>
        <SectionLabel title="Rating scale" />
        <OptionGroup label="Presets">
          {SCALE_PRESETS.map((preset) => (
            <Option
              key={scaleName(preset)}
              title={scaleName(preset)}
              checked={isSameScale(preset, scaleOf(draft))}
              onPress={() => set(typedScale(preset))}
            />
          ))}
        </OptionGroup>
      </View>
      <View style={styles.line}>
        {endField('min', 'Min')}
        {endField('max', 'Max')}
        <View style={styles.step}>
          <Text variant="smallStrong" aria-hidden>
            Step
          </Text>
          <OptionGroup label="Step">
            {STEPS.map((step) => (
              <Option
                key={step}
                title={String(step)}
                label={`Step ${step}`}
                checked={draft.step === step}
                onPress={() => set({ step })}
              />
            ))}
          </OptionGroup>
        </View>
      </View>
      {[endError('min'), endError('max')].filter(Boolean).map((message) => (
        <Text key={message} role="alert" variant="smallStrong" color="error">
          {message}
        </Text>
      ))}
      {scale && (
        <ScalePreview
          scale={scale}
          labels={{
            lowLabel: draft.lowLabel.trim(),
            highLabel: draft.highLabel.trim(),
            stepLabels,
          }}
        />
      )}
      <View style={styles.line}>
        {labelField('lowLabel', 'Low label')}
        {labelField('highLabel', 'High label')}
      </View>
      {scale && (
        <LinkButton
          title={showsSteps ? 'Hide the words for each step' : 'Words for each step'}
          icon={showsSteps ? 'chevron-up' : 'chevron-down'}
          onPress={() => setShowsSteps(!showsSteps)}
        />
      )}
      {scale &&
        showsSteps &&
        scaleValues(scale).map((value) => (
          <View key={value} style={styles.stepLine}>
            <Text variant="heading" center aria-hidden style={styles.value}>
              {value}
            </Text>
            <Field
              label={`Words for ${value}`}
              hideLabel
              placeholder="Optional"
              value={wordsFor(draft, value)}
              maxLength={LIMITS.label}
              onChangeText={(text) => set(withWords(draft, value, text))}
              style={styles.field}
            />
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.md },
  line: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
  step: { gap: space.sm },
  stepLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { minWidth: 40 },
});

import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { needsMeasure, scaleOf, type ScaleDraft } from '@/core/editing/scaleDraft';
import { scaleErrors } from '@/core/skills/scale';
import { guardTouches } from '@/hooks/useTouchGuard';

interface Props {
  draft: ScaleDraft;
  onMeasure: () => void;
}

/** What is wrong with a scale's ends. One of too many steps is offered as a measure. */
export function ScaleErrors({ draft, onMeasure }: Props): ReactElement {
  const scale = scaleOf(draft);
  const errors = scaleErrors(scale);
  const ends = (['min', 'max'] as const).filter((end) => draft.steps[end] && errors[end]);
  return (
    <>
      {ends.map((end) => (
        <Text key={end} role="alert" variant="smallStrong" color="error">
          {errors[end]}
        </Text>
      ))}
      {needsMeasure(scale) && (
        <>
          <Text variant="small">
            Or coaches can type the number on a keypad, in place of chips.
          </Text>
          <Button
            title={`Score ${scale.min}–${scale.max} as a measure`}
            variant="quiet"
            icon="hash"
            onPress={() => {
              guardTouches();
              onMeasure();
            }}
          />
        </>
      )}
    </>
  );
}

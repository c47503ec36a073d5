import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { countUnplaced, type Band, type Placing } from '@/core/editing/bands';
import { withChoice, type Rescale } from '@/core/editing/rescales';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf } from '@/core/text/phrases';
import { useEditor } from '../editor';
import { OptionField } from '../OptionField';

const CHOICES = [
  { value: 'undo', title: 'Bring back as they were' },
  { value: 'clear', title: 'Keep their numbers' },
  { value: 'convert', title: 'Convert' },
] as const;

interface Props {
  rescale: Rescale | undefined;
  placing: Placing;
  /** The scale's words, and each rubric that is written for it. */
  texts: readonly (readonly Band[])[];
}

/** What a scale that differs from the saved one does to ratings and words. */
export function ScaleChangeNotes({ rescale, placing, texts }: Props): ReactElement {
  const { edit } = useEditor();
  const unplaced = texts.reduce((count, bands) => count + countUnplaced(bands, placing), 0);
  return (
    <>
      {rescale && (
        <OptionField
          label={`Ratings and words on ${scaleName(rescale.from, rescale.fromWords)}`}
          options={rescale.reverses ? CHOICES : CHOICES.slice(1)}
          value={rescale.choice}
          onChange={(choice) => edit((draft) => withChoice(draft, rescale, choice))}
        />
      )}
      {rescale?.choice === 'undo' ? (
        <Notice icon="rotate-ccw">
          Saving undoes the last change of scale, so earlier ratings and words come back exactly.
        </Notice>
      ) : (
        unplaced > 0 && (
          <Notice tone="warning">
            {`${countOf(unplaced, 'word or rubric text has', 'words or rubric texts have')} no step on ${scaleName(placing.scale)}, and will not show.`}
          </Notice>
        )
      )}
    </>
  );
}

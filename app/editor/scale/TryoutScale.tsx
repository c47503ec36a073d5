import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { allSkills, earlierRatingsOf, idsOf, type Draft } from '@/core/editing/draft';
import { editSkills } from '@/core/editing/edits';
import { pointsProblem } from '@/core/editing/problems';
import type { Rescale } from '@/core/editing/rescales';
import { scaleName, scaleOf, validScaleOf, wordsOf } from '@/core/editing/scaleDraft';
import { asMeasure } from '@/core/editing/scoringDraft';
import { countOf } from '@/core/text/phrases';
import { useEditor } from '../editor';
import { Preview } from '../Preview';
import { RowError } from '../RowError';
import { ScaleChangeNotes } from './ScaleChangeNotes';
import { ScaleFields } from './ScaleFields';

interface Props {
  draft: Draft;
  rescale: Rescale | undefined;
  /** The offer to undo its latest change. */
  children: ReactNode;
}

export function TryoutScale({ draft, rescale, children }: Props): ReactElement {
  const { edit } = useEditor();
  const [{ total }, earlierRatings] = [draft, earlierRatingsOf(draft)];
  const scale = validScaleOf(draft.scale);
  const rubrics = allSkills(draft)
    .filter(({ scoring }) => scoring.method === 'tryout')
    .map(({ rubric }) => rubric);
  return (
    <View style={styles.section}>
      <SectionLabel title="Rating scale" />
      {children}
      <NotesContext
        value={
          scale && (
            <ScaleChangeNotes
              rescale={rescale}
              placing={{ scale, earlierRatings }}
              texts={[draft.scale.words, ...rubrics]}
            />
          )
        }
      >
        <Fields scale={draft.scale} earlierRatings={earlierRatings} />
      </NotesContext>
      <Choice
        kind="checkbox"
        title="Points sheet"
        description="Adds up each skill’s own points, and ranks by the total: “83 of 100”."
        checked={total}
        onPress={() => edit((now) => ({ ...now, total: !now.total }))}
      />
      <RowError message={pointsProblem(draft)} />
    </View>
  );
}

/** The notes depend on every skill. Passed as a prop, they would redraw the fields on any keystroke. */
const NotesContext = createContext<ReactNode>(null);

function Notes(): ReactNode {
  return useContext(NotesContext);
}

const Fields = memo(function Fields(props: Pick<Draft, 'scale' | 'earlierRatings'>): ReactElement {
  const { edit, latest, ratingsOf } = useEditor();
  const toast = useToast();
  const { earlierRatings } = props;
  const scale = validScaleOf(props.scale);

  /** Each skill becomes a measure, and the tryout keeps its last scale for the average. */
  function scoreAsMeasures(): void {
    const { opened, draft } = latest();
    const ids = idsOf(allSkills(draft).filter(({ scoring }) => scoring.method === 'tryout'));
    if (ids.length === 0) return void toast('Add the skills first.', 'error');
    if (ratingsOf(ids).length > 0) {
      return void toast('Skills that have ratings cannot become measures. Add new ones.', 'error');
    }
    edit((now) =>
      editSkills({ ...now, scale: opened.scale }, ids, ({ scoring }) => ({
        scoring: asMeasure(scoring, scaleOf(now.scale)),
      })),
    );
    const measures = countOf(ids.length, 'skill is now a measure', 'skills are now measures');
    toast(`${measures}. Averages are shown on ${scaleName(scaleOf(opened.scale))}.`);
  }

  return (
    <ScaleFields
      draft={props.scale}
      earlierRatings={earlierRatings}
      onChange={(next) => edit((draft) => ({ ...draft, scale: next }))}
      onMeasure={scoreAsMeasures}
    >
      <Notes />
      {scale && <Preview scale={scale} labels={wordsOf(props.scale, earlierRatings)} />}
    </ScaleFields>
  );
});

const styles = StyleSheet.create({ section: { gap: space.sm } });

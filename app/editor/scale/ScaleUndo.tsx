import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/context/dialogs';
import { useToast } from '@/context/toasts';
import { undoableOf, undoOf } from '@/core/editing/rescales';
import { scaleName } from '@/core/editing/scaleDraft';
import type { SkillRow, TryoutRow } from '@/core/league/rows';
import { countOf } from '@/core/text/phrases';
import type { ScaleChange } from '@/core/reading/rescales';
import type { ScaleVersion } from '@/core/skills/scaleHistory';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useEditor } from '../editor';

const nameOf = (scale: ScaleVersion): string => (scale.kind ? `a ${scale.kind}` : scaleName(scale));

/** Takes back a saved change of the tryout's scale, or of a skill's, at once. */
export function ScaleUndo({ row }: { row: TryoutRow | SkillRow }): ReactElement {
  const undoable = useAnswer(useEditor().view, undoableOf, row);
  return (
    <>
      {undoable.map((made) => (
        <Offer key={made.to.id} row={row} made={made} />
      ))}
    </>
  );
}

function Offer({
  row,
  made,
}: {
  row: TryoutRow | SkillRow;
  made: ScaleChange;
}): ReactElement | null {
  const { view } = useEditor();
  const submit = useSubmit(view.id);
  const confirm = useConfirm();
  const toast = useToast();
  const { change, cleared, returned } = useAnswer(view, undoOf, row, made);
  const [from, to] = [nameOf(made.from), nameOf(made.to)];
  // Taking an undo back matters only if it cleared something.
  if ((made.isUndo || from === to) && returned === 0) return null;

  async function undo(): Promise<void> {
    guardTouches();
    const isWanted =
      cleared === 0 ||
      (await confirm({
        title: `Go back to ${from}?`,
        message: `That clears ${countOf(cleared, 'rating')} made since the change. You can undo this too.`,
        confirmLabel: 'Go back',
        danger: true,
      }));
    if (isWanted && submit([change])) toast(`Back to ${from}`, 'success');
  }

  return (
    <View>
      {returned > 0 && (
        <Notice tone="warning">
          {`Going from ${from} to ${to} cleared ${countOf(returned, 'rating')}. Undo brings ${returned === 1 ? 'it' : 'them'} back.`}
        </Notice>
      )}
      <LinkButton
        title={`Undo the change from ${from} to ${to}`}
        icon="rotate-ccw"
        onPress={undo}
      />
    </View>
  );
}

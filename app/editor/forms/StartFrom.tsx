import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { BLANK_EVENT, draftOf, isFilledIn, type Draft } from '@/core/editing/draft';
import { formOf, withForm } from '@/core/editing/forms';
import { isSame } from '@/core/editing/isSame';
import type { Form } from '@/core/forms/form';
import { templatesFor } from '@/core/templates/templates';
import { useEditor } from '../editor';
import { EarlierTryouts } from './EarlierTryouts';
import { PasteSheet } from './PasteSheet';

const BLANK = 'Blank';
const EARLIER = 'Earlier tryout';
const PASTED = 'Paste a form';

interface Props {
  sport: string | undefined;
  blank: Draft;
}

export const StartFrom = memo(function StartFrom({ sport, blank }: Props): ReactElement {
  const { edit, latest, newId, unfold } = useEditor();
  const confirm = useConfirm();
  // What the last choice gave. Whatever differs from it was typed, and is not replaced unasked.
  const [start, setStart] = useState({ title: BLANK, events: blank.events, scale: blank.scale });
  const [sheet, setSheet] = useState<typeof EARLIER | typeof PASTED>();
  const close = (): void => setSheet(undefined);

  async function startFrom(title: string, form: Form): Promise<void> {
    const { draft } = latest();
    const hasOwnEvents = start.title === PASTED || !isSame(draft.events, start.events);
    const hasOwnScale = !isSame(draft.scale, start.scale);
    const next = withForm(hasOwnScale ? draft : { ...draft, scale: blank.scale }, form, newId);
    const lost = [
      ...(hasOwnEvents && draft.events.some(isFilledIn) ? ['events'] : []),
      ...(hasOwnScale && form.scale && !isSame(draft.scale, next.scale) ? ['scale'] : []),
    ].join(' and ');
    const mayReplace =
      !lost ||
      (await confirm({
        title: `Replace your ${lost}?`,
        message: `What you have entered for the ${lost} will be lost.`,
        confirmLabel: 'Replace',
        danger: true,
      }));
    if (!mayReplace) return;
    const { events } = next;
    close();
    edit(() => next);
    setStart({ title, events, scale: hasOwnScale && !form.scale ? start.scale : next.scale });
    unfold(events.length === 1 ? { eventId: events[0]!.id } : undefined);
  }

  const option = (title: string, onPress: () => void): ReactElement => (
    <Option key={title} title={title} checked={start.title === title} onPress={onPress} />
  );
  return (
    <View style={styles.section}>
      <SectionLabel title="Start from" />
      <OptionGroup label="Start from">
        {templatesFor(sport).map((template) =>
          option(template.sport, () => startFrom(template.sport, template)),
        )}
        {option(EARLIER, () => setSheet(EARLIER))}
        {option(PASTED, () => setSheet(PASTED))}
        {option(BLANK, () => startFrom(BLANK, { events: [BLANK_EVENT] }))}
      </OptionGroup>
      <Sheet visible={sheet === EARLIER} title="Earlier tryouts" onClose={close}>
        <EarlierTryouts onChoose={(setup) => startFrom(EARLIER, formOf(draftOf(setup, newId)))} />
      </Sheet>
      <PasteSheet
        visible={sheet === PASTED}
        actions={[{ title: 'Use this form', onPress: (form) => startFrom(PASTED, form) }]}
        onClose={close}
      />
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: space.xs } });

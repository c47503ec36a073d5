import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { BLANK_EVENT, isFilledIn, newEvent } from '@/core/editing/draft';
import type { EventDraft, EventSource } from '@/core/editing/draft';
import { scaleDraftOf, type ScaleDraft } from '@/core/editing/scaleDraft';
import { templatesFor } from '@/core/templates/templates';
import { EarlierTryouts } from './EarlierTryouts';
import { useEditor } from './editor';

const BLANK = 'Blank';
const EARLIER = 'Earlier tryout';

interface Props {
  sport: string | undefined;
  events: readonly EventDraft[];
}

export function StartFrom({ sport, events }: Props): ReactElement {
  const { edit, newId, unfold } = useEditor();
  const confirm = useConfirm();
  const [start, setStart] = useState({ title: BLANK, events });
  const [isChoosing, setChoosing] = useState(false);

  async function startFrom(
    title: string,
    sources: readonly EventSource[],
    scale?: ScaleDraft,
  ): Promise<void> {
    setChoosing(false);
    const mayReplace =
      events === start.events ||
      !events.some(isFilledIn) ||
      (await confirm({
        title: 'Replace your events?',
        message: 'What you have changed in the events and skills will be lost.',
        confirmLabel: 'Replace',
        danger: true,
      }));
    if (!mayReplace) return;
    const fresh = sources.map((source) => newEvent(source, newId));
    edit((draft) => ({ ...draft, events: fresh, scale: scale ?? draft.scale }));
    setStart({ title, events: fresh });
    unfold(fresh.length === 1 ? { eventId: fresh[0]!.id } : undefined);
  }

  const option = (title: string, onPress: () => void): ReactElement => (
    <Option key={title} title={title} checked={start.title === title} onPress={onPress} />
  );
  return (
    <View style={styles.section}>
      <SectionLabel title="Start from" />
      <OptionGroup label="Start from">
        {templatesFor(sport).map((template) =>
          option(template.sport, () => startFrom(template.sport, template.events)),
        )}
        {option(EARLIER, () => setChoosing(true))}
        {option(BLANK, () => startFrom(BLANK, [BLANK_EVENT]))}
      </OptionGroup>
      <Sheet visible={isChoosing} title="Earlier tryouts" onClose={() => setChoosing(false)}>
        <EarlierTryouts
          onChoose={(setup) =>
            startFrom(EARLIER, setup.events, scaleDraftOf(setup.scale, setup.tryout))
          }
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });

import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { Text } from '@/components/ui/Text';
import { GUTTER, space } from '@/constants/layout';
import { formProblem } from '@/core/editing/forms';
import { correct, likeLines, type Correction } from '@/core/forms/corrections';
import type { Form } from '@/core/forms/form';
import type { Reading } from '@/core/forms/reading';
import { countOf, joinFacts } from '@/core/text/phrases';
import { guardTouches } from '@/hooks/useTouchGuard';
import { FormOutline } from './FormOutline';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

export interface FormUses {
  /** What can be done with the form. The first is the main one. */
  actions: readonly { title: string; onPress: (form: Form) => void }[];
  /** What those would not bring. */
  warningsFor?: (form: Form) => string[];
}

interface Props extends FormUses {
  /** The last reading is the one shown. */
  history: Reading[];
  onChange: (history: Reading[]) => void;
  onBack: () => void;
}

/** The last correction, for the lines that look like its own. Positions are from before it. */
interface Offer {
  at: number;
  others: number[];
  correction: Correction;
}

const TABS = [
  { value: 'lines', title: 'What you pasted' },
  { value: 'form', title: 'The form it gives' },
];

/** Shows what each pasted line was taken for, and takes corrections. */
export function Review({ history, onChange, onBack, actions, warningsFor }: Props): ReactElement {
  const [reading, before] = [history.at(-1)!, history.at(-2)];
  const { form, lines, isExact } = reading;
  const [tab, setTab] = useState('lines');
  const [open, setOpen] = useState<number>();
  const [offer, setOffer] = useState<Offer>();
  const problem = formProblem(form);
  const warnings = [...reading.warnings, ...(warningsFor?.(form) ?? [])];

  function show(next: Reading[], nextOffer?: Offer): void {
    guardTouches();
    onChange(next);
    setOffer(nextOffer?.others.length ? nextOffer : undefined);
    setOpen(undefined);
  }
  function apply(at: number, correction: Correction): void {
    // A column's heading has already spoken for its cells.
    const others = lines[at]!.isHeading ? [] : likeLines(lines, at, correction);
    show([...history, correct(reading, [at], correction)], { at, others, correction });
  }
  const accept = ({ at, others, correction }: Offer): void =>
    show([...history, correct(before!, [at, ...others], correction)]);

  const summary = joinFacts(
    countOf(form.events.length, 'event'),
    countOf(form.events.flatMap(({ skills }) => skills).length, 'skill'),
    warnings.length > 0 && countOf(warnings.length, 'warning'),
  );
  const notices = (
    <View style={styles.spaced}>
      {warnings.map((warning, at) => (
        <Notice key={at} tone="warning">
          {warning}
        </Notice>
      ))}
      {tab === 'lines' && (
        <Text variant="small" color="muted">
          {isExact
            ? 'This form was shared from this app, so it is read exactly.'
            : 'This is a first guess. The arrows move a line between Event, Skill and Description. Tap its text for more.'}
        </Text>
      )}
    </View>
  );
  const footer = (
    <>
      {offer && (
        <Text role="status" variant="small" numberOfLines={2}>
          {`Lines like it: ${offer.others.map((at) => before!.lines[at]!.text.slice(0, 30)).join(' · ')}`}
        </Text>
      )}
      {before && (
        <ButtonRow>
          {offer && (
            <Button
              title={`Same for ${offer.others.length} like it`}
              variant="orange"
              onPress={() => accept(offer)}
            />
          )}
          <Button
            title="Undo"
            icon="rotate-ccw"
            variant="quiet"
            onPress={() => show(history.slice(0, -1))}
          />
        </ButtonRow>
      )}
      <ErrorBox message={problem} />
      <ButtonRow>
        {actions.map(({ title, onPress }, at) => (
          <Button
            key={title}
            title={title}
            variant={at === 0 ? 'ink' : 'quiet'}
            disabled={!!problem}
            onPress={() => onPress(form)}
          />
        ))}
      </ButtonRow>
    </>
  );

  return (
    <Overlay label="Review your form" onClose={onBack}>
      <Screen
        scroll={false}
        header={
          <Header size="compact" title="Review your form" subtitle={summary} onBack={onBack} />
        }
        banner={<TabStrip label="View" tabs={TABS} value={tab} onChange={setTab} />}
        footer={footer}
      >
        {tab === 'form' ? (
          <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.spaced]}>
            {notices}
            <FormOutline form={form} />
          </ScrollView>
        ) : (
          <List
            data={lines}
            ListHeaderComponent={notices}
            contentContainerStyle={styles.content}
            renderItem={({ index }) => (
              <LineRow
                lines={lines}
                at={index}
                onOpen={isExact ? undefined : () => setOpen(index)}
                onPart={(part) => apply(index, { part })}
              />
            )}
          />
        )}
      </Screen>
      {open !== undefined && (
        <LineSheet
          lines={lines}
          at={open}
          onCorrect={(correction) => apply(open, correction)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: space.md },
  spaced: { gap: space.sm },
});

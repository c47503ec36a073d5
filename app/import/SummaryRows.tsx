import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { CELL_FIELDS, type Extra } from '@/core/fields/athlete';
import type { AthleteFields } from '@/core/fields/schemas';
import { fullName } from '@/core/reading/names';
import type { Decision, Decisions, LeftOutRow, MatchedRow } from '@/core/roster/plan';
import { joinFacts } from '@/core/text/phrases';
import { isDisputed, type Action, type SummaryItem } from './summaryItems';

export type Decide = (action: Action) => void;

type Answer = [title: string, decision: Decision];

/** What the summary says of one row or child, and what can be said back. */
interface Line {
  words?: string;
  pill?: string;
  answers: Answer[];
}

const DIFFERENT: Answer = ['A different child', 'differentChild'];

function factsOf({ bib, ageGroup, birthYear }: Partial<AthleteFields> = {}): string {
  return joinFacts(!!bib && `Bib ${bib}`, ageGroup ?? '', !!birthYear && `Born ${birthYear}`);
}

function leftOutLine({ kind, reason: words, athlete, maybe }: LeftOutRow): Line {
  if (maybe) {
    const answers = maybe.map(({ record, child, isDeleted }): Answer => {
      const who = joinFacts(fullName(child), factsOf(child), isDeleted && 'Deleted');
      return [`Same child as ${who}`, `same ${record.id}`];
    });
    return { words, answers: [...answers, DIFFERENT] };
  }
  if (kind === 'gone') return { words, answers: [['Bring back', 'bringBack'], DIFFERENT] };
  if (!athlete) return { words, pill: kind === 'invalid' ? 'Error' : undefined, answers: [] };
  const withBib: Answer[] = [
    ['Add with bib', 'withBib'],
    ['Add without bib', 'withoutBib'],
  ];
  return { words, pill: 'Duplicate', answers: athlete.bib ? withBib : [['Add', 'withBib']] };
}

function changedLine(row: MatchedRow, extras: readonly Extra[]): Line {
  const { child, athlete, edits, changes, isDeleted } = row;
  const lines = changes.map(({ cell }) => {
    const label = extras.find((extra) => extra.cell === cell)?.heading ?? CELL_FIELDS[cell].label;
    return cell in edits
      ? `${label}: ${child[cell] ?? 'none'} → ${athlete[cell]}`
      : `${label}, kept as it is: ${child[cell] ?? 'none'}\nThe file has: ${athlete[cell]}`;
  });
  if (isDeleted || child.offRoster) lines.unshift('Back on the roster');
  const answers: Answer[] = [DIFFERENT];
  if (isDisputed(row)) answers.unshift(['Use the file’s', 'useFile']);
  if (changes.some((one) => !one.isDisputed)) answers.push(['Don’t change', 'noChange']);
  return { words: lines.join('\n') || `The same child as ${fullName(child)}.`, answers };
}

interface Props {
  item: SummaryItem;
  extras: readonly Extra[];
  decisions: Decisions;
  decide: Decide;
}

export function SummaryRow({ item, extras, decisions, decide }: Props): ReactElement {
  const links = (actions: Action[], name?: string): ReactElement => (
    <View style={styles.links}>
      {actions.map((action) => (
        <LinkButton
          key={action.decision ?? ''}
          title={action.title}
          label={name && `${action.title}: ${name}`}
          onPress={() => decide(action)}
        />
      ))}
    </View>
  );
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionLabel title={item.title} />
        {links(item.actions)}
      </View>
    );
  }

  const [key, name, subtitle] =
    item.type === 'missing'
      ? [item.child.id, fullName(item.child), factsOf(item.child)]
      : [
          item.row.line,
          item.row.name || 'No name',
          joinFacts(`Row ${item.row.row}`, factsOf(item.row.athlete)),
        ];
  const said = decisions.get(key);
  let line: Line = { answers: [] };
  if (item.type === 'leftOut') line = leftOutLine(item.row);
  if (item.type === 'changed') line = changedLine(item.row, extras);
  if (item.type === 'missing') {
    line = { pill: said && 'Off the roster', answers: [['Take off the roster', 'takeOff']] };
  }
  const actions: Action[] = line.answers
    .filter(([, decision]) => !said?.includes(decision))
    .map(([title, decision]) => ({ title, decision, keys: [key] }));
  if (said) actions.push({ title: 'Undo', keys: [key] });

  return (
    <Row
      title={name}
      subtitle={subtitle}
      trailing={!!line.pill && <Pill text={line.pill} />}
      style={styles.row}
    >
      {(line.words || actions.length > 0) && (
        <>
          {!!line.words && <Text variant="small">{line.words}</Text>}
          {links(actions, name)}
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  row: { marginBottom: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});

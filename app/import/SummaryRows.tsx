import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import {
  DETAILS,
  type ChangedRow,
  type Decision,
  type ImportPlan,
  type LeftOutRow,
} from '@/core/roster/plan';
import type { NamedRow, ValidRow } from '@/core/roster/readRoster';
import { FIELD_NAMES } from './fields';

/** Without a decision, the rows go back to what the rules make of them. */
export type Decide = (rows: readonly NamedRow[], decision?: Decision) => void;

export type SummaryItem =
  | { type: 'heading'; title: string; addable?: LeftOutRow[] }
  | { type: 'leftOut'; row: LeftOutRow }
  | { type: 'changed'; row: ChangedRow }
  | { type: 'added'; row: ValidRow };

/** What may need a decision comes first. */
export function summaryItems({ leftOut, changed, added }: ImportPlan): SummaryItem[] {
  const section = (title: string, items: SummaryItem[], addable?: LeftOutRow[]): SummaryItem[] =>
    items.length > 0
      ? [{ type: 'heading', title: `${items.length} ${title}`, addable }, ...items]
      : [];
  const addable = leftOut.filter(({ athlete, kind }) => athlete && kind !== 'repeat');
  return [
    ...section(
      'left out',
      leftOut.map((row) => ({ type: 'leftOut', row })),
      addable,
    ),
    ...section(
      'changed',
      changed.map((row) => ({ type: 'changed', row })),
    ),
    ...section(
      'new',
      added.map((row) => ({ type: 'added', row })),
    ),
  ];
}

interface Props {
  item: SummaryItem;
  decisions: ReadonlyMap<number, Decision>;
  decide: Decide;
}

export function SummaryRow({ item, decisions, decide }: Props): ReactElement {
  if (item.type === 'heading') {
    const { title, addable = [] } = item;
    const hasBibs = addable.some(({ athlete }) => athlete?.bib);
    const all = `Add all ${addable.length}`;
    return (
      <View style={styles.heading}>
        <SectionLabel title={title} />
        {addable.length > 1 && (
          <Links>
            <LinkButton
              title={hasBibs ? `${all} with bibs` : all}
              onPress={() => decide(addable, 'withBib')}
            />
            {hasBibs && (
              <LinkButton title={`${all} without`} onPress={() => decide(addable, 'withoutBib')} />
            )}
          </Links>
        )}
      </View>
    );
  }

  const { row } = item;
  const { bib, ageGroup, birthYear } = row.athlete ?? {};
  const name = row.name || 'No name';
  const link = (title: string, decision?: Decision): ReactElement => (
    <LinkButton title={title} label={`${title}: ${name}`} onPress={() => decide([row], decision)} />
  );
  const isAddable = item.type === 'leftOut' && !!row.athlete;
  const hasLinks = isAddable || item.type === 'changed' || decisions.has(row.line);
  const words =
    item.type === 'leftOut' ? item.row.reason : item.type === 'changed' && changeWords(item.row);
  const kind = item.type === 'leftOut' && KINDS[item.row.kind];

  return (
    <Row
      title={name}
      subtitle={joinFacts(
        `Row ${row.row}`,
        !!bib && `Bib ${bib}`,
        ageGroup ?? '',
        !!birthYear && `Born ${birthYear}`,
      )}
      trailing={kind && <Pill text={kind} />}
      style={styles.row}
    >
      {(words || hasLinks) && (
        <>
          {!!words && <Text variant="small">{words}</Text>}
          <Links>
            {isAddable && link(bib ? 'Add with bib' : 'Add', 'withBib')}
            {isAddable && !!bib && link('Add without bib', 'withoutBib')}
            {item.type === 'changed' && link('A different child', 'differentChild')}
            {item.type === 'changed' && link('Don’t change', 'noChange')}
            {decisions.has(row.line) && link('Undo')}
          </Links>
        </>
      )}
    </Row>
  );
}

const KINDS: Record<LeftOutRow['kind'], string | false> = {
  invalid: 'Error',
  repeat: 'Duplicate',
  bib: 'Duplicate',
  sharedBib: 'Duplicate',
  namesake: 'Duplicate',
  declined: false,
};

function changeWords({ before, edits }: ChangedRow): string {
  return DETAILS.filter((detail) => detail in edits)
    .map((detail) =>
      detail === 'offRoster'
        ? 'Back on the roster'
        : `${FIELD_NAMES[detail]}: ${before[detail] ?? 'none'} → ${edits[detail]}`,
    )
    .join('\n');
}

function Links({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  row: { marginBottom: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});

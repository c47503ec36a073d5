import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/context/dialogs';
import type { Extra } from '@/core/fields/athlete';
import { LIMITS } from '@/core/fields/limits';
import { droppingExtras, extrasIn, leagueExtras, shortHeading } from '@/core/roster/extraColumns';
import { type ExtraColumns } from '@/core/rules/extraColumns';
import type { MappedTable } from '@/core/roster/remembered';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';
import { examplesOf } from './fields';

export interface ExtraProps extends MappedTable {
  view: LeagueView;
  /** The league's own, and those that were picked for this import. */
  extraColumns: ExtraColumns;
  onToggle(heading: string): void;
}

/** Which of the file's other columns the league keeps. */
export function ExtraChoices(props: ExtraProps): ReactElement {
  const { view, table, mapping, extraColumns, onToggle } = props;
  const submit = useSubmit(view.id);
  const confirm = useConfirm();
  const stored = useAnswer(view, leagueExtras);
  const extras = extrasIn(table, extraColumns);
  const taken = [...Object.values(mapping), ...extras.map(({ column }) => column)];
  const others = table.headers
    .map((heading, column) => ({ heading: shortHeading(heading), column }))
    .filter(({ column }) => !taken.includes(column));

  async function drop(extra: Extra): Promise<void> {
    const message = 'It is erased for every athlete now, with any edits that you made to it.';
    const question = { title: `Stop keeping ${extra.heading}?`, message, confirmLabel: 'Erase it' };
    if (await confirm(question)) submit(view.read(droppingExtras, extra));
  }

  return (
    <>
      <Notice tone="warning">
        Keep up to {LIMITS.extraColumns}. Every coach in the league will see them, on the athlete’s
        card and in the Draft sheet.
      </Notice>
      {[...extras, ...others]
        .sort((a, b) => (a.column ?? -1) - (b.column ?? -1))
        .map(({ heading, column }) => {
          const isKept = extras.some((extra) => extra.column === column);
          const own = stored.find((extra) => extra.heading === heading);
          return (
            <Choice
              key={column ?? heading}
              kind="checkbox"
              title={heading}
              description={column === null ? 'Not in this file' : examplesOf(table, column)}
              checked={isKept}
              disabled={!isKept && extras.length >= LIMITS.extraColumns}
              onPress={() => (own ? void drop(own) : onToggle(heading))}
            />
          );
        })}
    </>
  );
}

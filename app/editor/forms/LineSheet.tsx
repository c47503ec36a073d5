import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { tableAt, type Correction } from '@/core/forms/corrections';
import { wholeText, type Line, type Part } from '@/core/forms/lines';
import { READY_SPLITS, split } from '@/core/forms/splits';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { PARTS } from './LineRow';

const WIDTHS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const start = ({ text }: Line): string => (text.length > 24 ? `${text.slice(0, 24)}…` : text);

interface Props {
  lines: readonly Line[];
  at: number;
  onCorrect: (correction: Correction) => void;
  onClose: () => void;
}

/** Every correction that a line can take. */
export function LineSheet({ lines, at, onCorrect, onClose }: Props): ReactElement {
  const [line, table] = [lines[at]!, tableAt(lines, at)];
  const [question, setQuestion] = useState<'word' | 'width'>();
  useTouchGuard(question);
  const [words, isCell] = [line.text.split(/\s+/), line.column !== undefined];
  const option = (
    title: string,
    correction: Correction,
    checked: boolean = false,
  ): ReactElement => (
    <Option
      key={JSON.stringify(correction)}
      {...{ title, checked }}
      onPress={() => (checked ? onClose() : onCorrect(correction))}
    />
  );
  const link = (
    title: string,
    icon: IconName,
    next: Correction | typeof question,
  ): ReactElement => (
    <LinkButton
      {...{ title, icon }}
      onPress={() => (typeof next === 'object' ? onCorrect(next) : setQuestion(next))}
    />
  );

  if (question === 'word') {
    return (
      <Sheet title="Which word starts the new line?" onClose={onClose}>
        <OptionGroup label="Words">
          {words.map((word, split) => split > 0 && option(word, { split }))}
        </OptionGroup>
      </Sheet>
    );
  }
  if (question === 'width') {
    return (
      <Sheet title="Which is the table’s first row?" onClose={onClose}>
        {WIDTHS.filter((width) => width < table.length).map((width) => (
          <Row
            key={width}
            title={`${width} columns`}
            subtitle={table.slice(0, width).map(start).join(' | ')}
            onPress={() => onCorrect({ width })}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title={line.isHeading ? 'What is this column?' : 'What is this line?'} onClose={onClose}>
      <Text numberOfLines={3}>{wholeText(line)}</Text>
      <OptionGroup label="Taken for">
        {(Object.keys(PARTS) as Part[]).map((part) =>
          option(PARTS[part].title, { part }, part === line.part),
        )}
      </OptionGroup>
      {READY_SPLITS.map((way) => {
        const pieces = split(line, way).map(
          (piece) => `${PARTS[piece.part].title}: ${start(piece)}`,
        );
        const title = `Split into ${pieces.length}`;
        return (
          pieces[1] && (
            <Row
              key={way}
              {...{ title }}
              subtitle={pieces.join('\n')}
              onPress={() => onCorrect({ split: way })}
            />
          )
        );
      })}
      {words.length > 1 && link('Split at a word', 'scissors', 'word')}
      {/\d/.test(line.marker) &&
        link(`Keep “${line.marker.trim()}” in the text`, 'hash', { action: 'keepNumber' })}
      {at > 0 && link('Join to the line above', 'corner-left-up', { action: 'join' })}
      {at > 0 && link('Leave out this and all above', 'chevrons-up', { action: 'leaveOutAbove' })}
      {link('Leave out this and all below', 'chevrons-down', { action: 'leaveOutBelow' })}
      {isCell && link('Each column is an event', 'columns', { action: 'downColumns' })}
      {!isCell && table.length > 2 && link('A table starts here', 'grid', 'width')}
    </Sheet>
  );
}

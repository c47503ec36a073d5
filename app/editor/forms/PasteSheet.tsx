import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { checkFormSize, readForm, readFormFile } from '@/core/forms/readForm';
import type { Reading } from '@/core/forms/reading';
import { Refusal } from '@/core/protocol/errors';
import { pickCsv } from '@/device/files';
import { Review, type FormUses } from './Review';

const EXAMPLE = 'Hitting\n  Contact\n  Power\nRunning\n  Sprint (seconds)';
const UNREADABLE = 'That could not be read. Copy the text of the form, and paste it here.';

/** Resolves to nothing if the user cancels. */
async function fromFile(): Promise<Reading | undefined> {
  const file = await pickCsv();
  if (!file) return undefined;
  checkFormSize(file.size);
  return readFormFile(await file.readBytes());
}

interface Props extends FormUses {
  /** It keeps its text and its corrections while hidden. */
  visible: boolean;
  onClose: () => void;
}

/** Takes a whole form as text or as a file, and has it reviewed before anything changes. */
export function PasteSheet({ visible, onClose, ...uses }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // The first guess, then the reading after each correction.
  const [history, setHistory] = useState<Reading[]>([]);
  const [isReviewing, setReviewing] = useState(false);
  if (isReviewing && !visible) setReviewing(false);

  async function review(read: () => Promise<Reading | undefined>): Promise<void> {
    try {
      const reading = await read();
      if (!reading) return;
      setHistory([reading]);
      setError(undefined);
      setReviewing(true);
    } catch (cause) {
      setError(cause instanceof Refusal ? cause.message : UNREADABLE);
    }
  }

  if (isReviewing) {
    return (
      <Review
        {...uses}
        history={history}
        onChange={setHistory}
        onBack={() => setReviewing(false)}
      />
    );
  }
  return (
    <Sheet visible={visible} title="Paste a form" onClose={onClose}>
      <Field
        label="Your form"
        hint={
          history[1]
            ? 'Changing the text drops your corrections.'
            : 'An outline from a document, or cells from a spreadsheet.'
        }
        placeholder={EXAMPLE}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        value={text}
        onChangeText={(next) => {
          setText(next);
          setHistory([]);
          setError(undefined);
        }}
      />
      <LinkButton title="Choose file" icon="file-text" onPress={() => review(fromFile)} />
      <ErrorBox message={error} />
      <Button
        title="Review"
        disabled={!history[0] && !text.trim()}
        onPress={() => (history[0] ? setReviewing(true) : review(async () => readForm(text)))}
      />
    </Sheet>
  );
}

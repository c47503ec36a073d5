import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Refusal } from '@/core/protocol/errors';
import type { Form, FormReading } from '@/core/forms/form';
import { checkFormSize, readForm, readFormFile } from '@/core/forms/readForm';
import { pickCsv } from '@/device/files';
import { FormOutline, FormSummary } from './FormOutline';

const EXAMPLE = 'Hitting\n  Contact\n  Power\nRunning\n  Sprint (seconds)';
const UNREADABLE = 'That file could not be opened. Copy its text, and paste it here.';

type Result = Partial<FormReading> & { error?: string; fileName?: string };

function fromText(text: string): Result {
  try {
    return text.trim() ? readForm(text) : {};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { error: error.message };
  }
}

/** Resolves to nothing if the user cancels. */
async function fromFile(): Promise<Result | undefined> {
  try {
    const file = await pickCsv();
    if (!file) return undefined;
    checkFormSize(file.size);
    return { ...readFormFile(await file.readBytes()), fileName: file.name };
  } catch (error) {
    return { error: error instanceof Refusal ? error.message : UNREADABLE };
  }
}

interface Props {
  /** It keeps its text while hidden. */
  visible: boolean;
  /** What can be done with the form. The first is the main one. */
  actions: readonly { title: string; onPress: (form: Form) => void }[];
  /** What the main action does, if that needs saying. */
  hint?: string;
  onClose: () => void;
}

/** Takes a whole form as text or as a file, and shows what it gives before anything changes. */
export function PasteSheet({ visible, actions, hint, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [picked, setPicked] = useState<Result>();
  const settledText = useDeferredValue(text);
  const pasted = useMemo(() => fromText(settledText), [settledText]);
  const { form, unread = [], error, fileName } = picked ?? pasted;

  return (
    <Sheet visible={visible} title="Paste a form" onClose={onClose}>
      <Field
        label="Your form"
        hint="An outline from a document, or cells from a spreadsheet."
        placeholder={EXAMPLE}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        value={text}
        onChangeText={(next) => {
          setText(next);
          setPicked(undefined);
        }}
      />
      <LinkButton
        title="Choose file"
        icon="file-text"
        onPress={async () => setPicked((await fromFile()) ?? picked)}
      />
      <ErrorBox message={error} />
      {form && (
        <>
          <FormSummary {...{ form, unread, fileName }} />
          {!!hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
          {actions.map(({ title, onPress }, at) => (
            <Button
              key={title}
              title={title}
              variant={at === 0 ? 'ink' : 'quiet'}
              onPress={() => onPress(form)}
            />
          ))}
          <FormOutline form={form} unread={unread} />
        </>
      )}
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { parseDecimal } from '@/core/editing/decimal';
import type { Draft } from '@/core/editing/draft';
import { editEvent } from '@/core/editing/edits';
import { isShare, shareInName, withShare } from '@/core/editing/shares';
import { useEditor } from './editor';
import { InlineInput } from './InlineInput';

interface Props {
  eventId: string;
  eventName: string;
  /** Its share now, which is neither nothing nor everything. */
  percent: number;
}

/** An event's share of the average. Typing one scales its skills' weights. */
export function ShareField({ eventId, eventName, percent }: Props): ReactElement {
  const { edit, latest } = useEditor();
  const [typing, setTyping] = useState<{ text: string; before: Draft }>();
  const isWrong = !!typing?.text.trim() && !isShare(parseDecimal(typing.text));
  const error = isWrong ? 'A share must be above 0 and below 100.' : undefined;
  const named = shareInName(eventName);

  function type(typed: string): void {
    const text = typed.replace('%', '');
    const before = typing?.before ?? latest().draft;
    setTyping({ text, before });
    edit((draft) => withShare(draft, before, eventId, parseDecimal(text)));
  }

  return (
    <View style={styles.share}>
      <View style={styles.line}>
        <InlineInput
          label="Share of the average, in percent"
          inputMode="decimal"
          selectTextOnFocus
          value={typing?.text ?? String(percent)}
          error={error}
          onChangeText={type}
          onBlur={() => setTyping(undefined)}
          style={styles.input}
        />
        <Text variant="smallStrong" color="orangeText" aria-hidden style={styles.share}>
          % of the average
        </Text>
      </View>
      {error && (
        <Text role="alert" variant="smallStrong" color="error">
          {error}
        </Text>
      )}
      {named && (
        <LinkButton
          title={`Make ${named.name} ${named.percent}% of the average`}
          onPress={() =>
            edit((draft) =>
              editEvent(withShare(draft, draft, eventId, named.percent), eventId, {
                name: named.name,
              }),
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { width: 64, textAlign: 'center', backgroundColor: colors.white },
});

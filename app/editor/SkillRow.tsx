import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { skillFacts, titleOf, type SkillDraft } from '@/core/editing/draft';
import { editSkill, typeSkillName } from '@/core/editing/edits';
import { skillErrors } from '@/core/editing/problems';
import { useEditor, useRevealed, type Unfolded } from './editor';
import { InlineInput } from './InlineInput';
import { RowError } from './RowError';
import { DragHandle } from './SortableList';

const WEIGHT_WIDTH = 52;
/** For a weight that a share has made, such as 0.6667. */
const LONG_WEIGHT_WIDTH = 72;

interface Props {
  eventId: string;
  skill: SkillDraft;
  share: string;
  nameError: string | undefined;
  nextInput: RefObject<TextInput | null>;
  pointer: Unfolded | undefined;
}

export const SkillRow = memo(function SkillRow({
  eventId,
  skill,
  share,
  nameError,
  nextInput,
  pointer,
}: Props): ReactElement {
  const { edit, newId, showMenu } = useEditor();
  const row = useRevealed(pointer);
  const { fontScale } = useWindowDimensions();
  const at = { eventId, skillId: skill.id };
  const name = titleOf(skill);
  const errors = skillErrors(skill);
  const weightWidth = skill.weight.length > 4 ? LONG_WEIGHT_WIDTH : WEIGHT_WIDTH;

  return (
    <View ref={row} role="group" aria-label={name} collapsable={false} style={styles.row}>
      <View style={styles.line}>
        <DragHandle />
        <InlineInput
          label="Skill name"
          placeholder="Skill name"
          multiline
          value={skill.name}
          error={nameError}
          onChangeText={(text) => edit((draft) => typeSkillName(draft, at, text, newId))}
          onReturn={() => nextInput.current?.focus()}
          style={styles.name}
        />
        {(skill.scoring.method !== 'choice' || !!errors.weight) && (
          <InlineInput
            label={`Weight of ${name}`}
            placeholder="1"
            inputMode="decimal"
            selectTextOnFocus
            value={skill.weight}
            error={errors.weight}
            onChangeText={(weight) => edit((draft) => editSkill(draft, skill.id, { weight }))}
            style={[styles.weight, { width: weightWidth * Math.min(Math.max(fontScale, 1), 1.5) }]}
          />
        )}
        <IconButton icon="sliders" label={`Options for ${name}`} onPress={() => showMenu(at)} />
      </View>
      <View style={styles.below}>
        <Text variant="small" color="muted" numberOfLines={1} style={styles.guidance}>
          {skillFacts(skill)}
        </Text>
        <Text variant="caption" color="orangeText" center style={styles.share}>
          {share}
        </Text>
      </View>
      <RowError message={nameError ?? errors.weight ?? errors.scoring ?? errors.guidance} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderRadius: radius.md, backgroundColor: colors.white },
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginRight: space.xs },
  weight: { textAlign: 'center', backgroundColor: colors.field },
  below: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: TOUCH_TARGET + space.xs + 2,
    paddingRight: TOUCH_TARGET - space.lg,
  },
  guidance: { flex: 1 },
  share: { minWidth: WEIGHT_WIDTH + 2 * space.lg },
});

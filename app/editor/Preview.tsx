import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkillPreview } from '@/components/SkillPreview';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

export function Preview(props: ComponentProps<typeof SkillPreview>): ReactElement {
  return (
    <View style={styles.preview}>
      <Text variant="smallStrong">What coaches see</Text>
      <SkillPreview {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.sm } });

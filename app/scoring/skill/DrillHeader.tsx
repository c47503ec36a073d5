import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { useIsSideways } from '@/hooks/useWindow';
import { ModeBar } from '../ModeBar';
import { TryoutHeader, useBackToTryout } from '../ScoringHeader';
import type { ScoringStore } from '../store/store';
import { SkillPicker } from './SkillPicker';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** What stands above By skill's list. A phone on its side has height for one line of it. */
export function DrillHeader({ scoring }: { scoring: ScoringStore }): ReactElement {
  const isSideways = useIsSideways();
  const { top, left, right } = useSafeAreaInsets();
  const back = useBackToTryout(scoring);
  const modeBar = <ModeBar scoring={scoring} mode="skill" />;

  return (
    <View
      style={
        isSideways && [styles.line, { paddingTop: top, paddingLeft: left, paddingRight: right }]
      }
    >
      {isSideways ? (
        <IconButton icon="arrow-left" label="Back" color="white" onPress={back} />
      ) : (
        <TryoutHeader scoring={scoring} />
      )}
      {!isSideways && modeBar}
      <View style={isSideways && styles.picker}>
        <SkillPicker scoring={scoring} />
      </View>
      {isSideways && (
        <View style={styles.modes}>
          <SafeAreaInsetsContext value={NO_INSETS}>{modeBar}</SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.ink },
  picker: { flex: 1 },
  modes: { width: 330 },
});

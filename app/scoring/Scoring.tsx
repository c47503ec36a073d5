import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { useKeepScreenAwake } from '@/device/useKeepScreenAwake';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsSideways, useIsWide, useKeyboardOpen } from '@/hooks/useWindow';
import { lazyScreen } from '../navigation/lazyScreen';
import { Evaluation } from './athlete/Evaluation';
import { SwipeArea } from './athlete/SwipeArea';
import { MeasureSheet } from './MeasureSheet';
import { ModeBar } from './ModeBar';
import { NothingToScore } from './NothingToScore';
import { RunningWatches } from './RunningWatches';
import { show, step } from './store/place';
import type { ScoringStore } from './store/store';
import { AthleteHeader, TryoutHeader } from './ScoringHeader';
import { DrillHeader } from './skill/DrillHeader';
import { StatusBanners } from './StatusBanners';
import { ThumbBar } from './ThumbBar';

// The lists bring their library, which a phone scoring by athlete never needs.
const SideList = lazyScreen(async () => (await import('./SideList')).SideList);
const BySkill = lazyScreen(async () => (await import('./skill/BySkill')).BySkill);

const SIDE = { share: 0.4, widest: 340 };
/** In a window lower than this, at the user's text size, the mode bar scrolls with the skills. */
const LOW_WINDOW = 640;

/** Kept apart, so that a change of focus redraws nothing else. */
function StayAwake(): null {
  useKeepScreenAwake(useIsFocused());
  return null;
}

export function Scoring({ scoring }: { scoring: ScoringStore }): ReactElement {
  const mode = useAnswer(scoring, (now) => now.choices.mode);
  const hasSkills = useAnswer(scoring, (now) => now.station.skills.length > 0);
  const hasAthletes = useAnswer(scoring, (now) => now.roster.length > 0);
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isTyping = useKeyboardOpen();
  const canScore = hasSkills && hasAthletes;
  const byAthlete = canScore && mode === 'athlete';
  const isSideways = useIsSideways();
  const hasSideList = useIsWide() && !isSideways && byAthlete;
  const sideWidth = Math.min(width * SIDE.share, SIDE.widest) + left;
  const chipsWidth = width - left - right - 2 * GUTTER - (hasSideList ? sideWidth : 0);
  const barScrolls = byAthlete && height / fontScale < LOW_WINDOW;
  const Top = byAthlete ? AthleteHeader : canScore ? DrillHeader : TryoutHeader;

  useEffect(() => {
    // Pins who is up, so that no later change to the list puts another child under the thumb.
    const athleteId = canScore ? scoring.now.athlete?.id : undefined;
    if (athleteId) show(scoring, athleteId);
  }, [scoring, canScore]);

  return (
    <View style={styles.columns}>
      <StayAwake />
      {hasSideList && (
        <View style={[styles.side, { width: sideWidth }]}>
          <SideList scoring={scoring} />
        </View>
      )}
      <SwipeArea isEnabled={byAthlete} onSwipe={(way) => step(scoring, way)}>
        <Screen
          wide
          scroll={!canScore}
          header={<Top scoring={scoring} />}
          banner={byAthlete && !barScrolls && <ModeBar scoring={scoring} mode={mode} />}
        >
          {!canScore && (
            <NothingToScore scoring={scoring} missing={hasSkills ? 'athletes' : 'skills'} />
          )}
          {byAthlete && (
            <Evaluation
              scoring={scoring}
              width={chipsWidth}
              top={barScrolls && <ModeBar scoring={scoring} mode={mode} />}
            />
          )}
          {canScore && !byAthlete && <BySkill scoring={scoring} width={chipsWidth} />}
          {/* Below the chips, where a banner that a tap brings on cannot push them. */}
          <StatusBanners scoring={scoring} />
          <RunningWatches
            scoring={scoring}
            isShown={({ athlete, skill }, now) =>
              byAthlete &&
              athlete.id === now.athlete?.id &&
              now.station.skills.some(({ id }) => id === skill.id)
            }
          />
          {canScore && (
            <View style={isTyping && styles.hidden}>
              <ThumbBar scoring={scoring} mode={mode} width={chipsWidth + 2 * GUTTER} />
            </View>
          )}
        </Screen>
      </SwipeArea>
      <MeasureSheet scoring={scoring} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  side: { zIndex: 1, borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
  // Not `display: 'none'`, which on a phone would take the bar's sheet and its search field with it.
  hidden: { height: 0, overflow: 'hidden' },
});

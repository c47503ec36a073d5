import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useClient } from '@/context/session';
import type { PlacedSkill } from '@/core/reading/setup';
import { tick } from '@/device/haptics';
import { afterPaint } from '@/hooks/afterPaint';
import { usePreference } from '@/hooks/usePreference';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Preferences } from '@/sync/preferences';
import { ScorePad } from './scorePad';
import { ScoredTally } from './scoredTally';

// Keyed on the view, so that a pad goes when its league or its user does.
const pads = new WeakMap<LeagueView, Map<string, ScorePad>>();

function padFor(view: LeagueView, tryoutId: string, preferences: Preferences): ScorePad {
  const ofLeague = pads.get(view) ?? new Map<string, ScorePad>();
  const pad = ofLeague.get(tryoutId) ?? new ScorePad(view, tryoutId, preferences);
  pads.set(view, ofLeague.set(tryoutId, pad));
  return pad;
}

/** The one pad that the Tryout screen and the Score tab share. */
export function useScorePad(view: LeagueView, tryoutId: string): ScorePad {
  return padFor(view, tryoutId, useClient().preferences);
}

/** Reads from a pad, and redraws when the value changes. `read` runs on every tap. */
export function usePad<Value>(pad: ScorePad, read: (pad: ScorePad) => Value): Value {
  return useSyncExternalStore(pad.subscribe, () => read(pad));
}

/** The same, a frame later, for words whose layout should not hold up the chip that was tapped. */
export function usePadLater<Value>(pad: ScorePad, read: (pad: ScorePad) => Value): Value {
  return useSyncExternalStore(afterPaint(pad.subscribe), () => read(pad));
}

/**
 * My rating of whoever is up. A tap shows at once. An athlete opens at the top, so a skill below
 * the window follows them a frame later.
 */
export function useRating(
  pad: ScorePad,
  skill: PlacedSkill,
  isInWindow: boolean,
): number | undefined {
  const subscribe = useCallback(
    (listener: () => void) => {
      if (isInWindow) return pad.subscribe(listener);
      const stops = [pad.view.changed.subscribe(listener), afterPaint(pad.subscribe)(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [pad, isInWindow],
  );
  return useSyncExternalStore(subscribe, () => pad.currentCard()?.mine[skill.index]);
}

export interface TryoutAddress {
  leagueId: string;
  tryoutId: string;
}

/** The tryout that the Score tab opens. */
export function useLastTryout(): ReturnType<typeof usePreference<TryoutAddress>> {
  return usePreference<TryoutAddress>('scoring/last');
}

/** What a skill's chips do, for one athlete or else for whoever is up at the moment of the tap. */
export function useChoose(
  pad: ScorePad,
  skillId: string,
  athleteId?: string,
): (value: number) => void {
  const submit = useSubmit(pad.view.id);
  return (value) => {
    // A browser calls this a frame after the tap, by when a pull may have deleted the tryout.
    if (!pad.view.setup(pad.tryoutId)) return;
    const athlete = athleteId ? pad.view.athlete(athleteId) : pad.athlete();
    if (athlete && pad.marker.tap(athlete, skillId, value, submit)) tick();
  };
}

/** How many of the lineup I have rated on any of these skills. */
export function useScoredCount(pad: ScorePad, skills: readonly PlacedSkill[]): number {
  const lineup = usePad(pad, (now) => now.lineup());
  const tally = useMemo(() => new ScoredTally(pad, lineup, skills), [pad, lineup, skills]);
  return usePad(pad, () => tally.count());
}

import { useLayoutEffect, useReducer, useRef } from 'react';
import type { View } from 'react-native';
import { callAfterPaint } from '@/hooks/afterPaint';
import { MARKED, type Choice, type Marking } from './marking';

/** Choices whose chips are marked, and that wait for the paint. */
const unmade: (() => void)[] = [];

function makeChoices(): void {
  for (const make of unmade.splice(0)) make();
}

// A choice must be made before whatever the coach does next, and a hidden page paints nothing.
for (const type of ['pointerdown', 'keydown', 'click', 'visibilitychange', 'pagehide']) {
  addEventListener(type, makeChoices, { capture: true, passive: true });
}

function chipsIn(row: View | null): HTMLElement[] {
  return [...(row as unknown as HTMLElement).querySelectorAll<HTMLElement>('[role=checkbox]')];
}

function isMarked(chip: HTMLElement): boolean {
  return chip.getAttribute('aria-checked') === 'true';
}

function markOnly(chips: readonly HTMLElement[], chosen: HTMLElement | undefined): void {
  for (const chip of chips) {
    if (isMarked(chip) === (chip === chosen)) continue;
    const numeral = chip.firstElementChild as HTMLElement;
    chip.setAttribute('aria-checked', String(chip === chosen));
    if (chip === chosen) {
      Object.assign(chip.style, MARKED.chip);
      Object.assign(numeral.style, MARKED.numeral);
    } else {
      chip.style.cssText = numeral.style.cssText = '';
    }
  }
}

/**
 * Marks the chips in the page itself, so that React redraws none of them. A tapped chip is painted
 * first, and `onChoose` follows straight after. From then on the row shows `value` again.
 */
export function useMarking(
  rows: readonly number[][],
  { value, onChoose, isLocked }: Choice,
): Marking {
  const ref = useRef<View>(null);
  const [choices, countChoice] = useReducer((count: number) => count + 1, 0);

  useLayoutEffect(() => {
    const chips = chipsIn(ref.current);
    markOnly(chips, value === undefined ? undefined : chips[rows.flat().indexOf(value)]);
  }, [rows, value, choices]);

  function choose(step: number): void {
    if (isLocked) return onChoose(step);
    const chips = chipsIn(ref.current);
    const tapped = chips[rows.flat().indexOf(step)]!;
    markOnly(chips, isMarked(tapped) ? undefined : tapped);
    unmade.push(() => {
      countChoice();
      onChoose(step);
    });
    callAfterPaint(makeChoices);
  }

  return { ref, choose };
}

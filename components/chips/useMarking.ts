import type { Choice, Marking } from './marking';

export function useMarking(_rows: readonly number[][], { value, onChoose }: Choice): Marking {
  return { marked: value, choose: onChoose };
}

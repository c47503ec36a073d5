import { resultsOf, type Basis, type Results } from '@/core/results/results';
import { useAnswer } from '@/hooks/useAnswer';
import { usePreference } from '@/hooks/usePreference';
import { afterPaint } from '@/sync/view/queries';
import type { ScoringStore, ScoringState } from '../scoring/store/store';

const results = afterPaint(({ view, setup }: ScoringState) => view.read(resultsOf, setup));

/** They are worked out only while a screen in sight shows them, so rating never pays for them. */
export function useResults(scoring: ScoringStore): Results {
  return useAnswer(scoring, results);
}

/** Which average the owner ranks this tryout by, on this device. */
export function useBasis(tryoutId: string): [Basis, (basis: Basis) => void] {
  const [basis = 'plain', setBasis] = usePreference<Basis>(`rankBy/${tryoutId}`);
  return [basis, setBasis];
}

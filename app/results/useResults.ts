import { resultsOf, type Basis, type Results } from '@/core/results/results';
import { usePreference } from '@/hooks/usePreference';
import { useFigures } from '../scoring/store/hooks';
import type { Figures, ScoringStore } from '../scoring/store/store';

const worked = new WeakMap<Figures, Results>();

function resultsAt({ view }: ScoringStore, figures: Figures): Results {
  if (!worked.has(figures)) worked.set(figures, resultsOf(view.state, figures.setup));
  return worked.get(figures)!;
}

/** They are worked out only while a screen in sight shows them, so rating never pays for them. */
export function useResults(scoring: ScoringStore): Results {
  return resultsAt(scoring, useFigures(scoring));
}

/** Which average the owner ranks this tryout by, on this device. */
export function useBasis(tryoutId: string): [Basis, (basis: Basis) => void] {
  const [basis = 'plain', setBasis] = usePreference<Basis>(`rankBy/${tryoutId}`);
  return [basis, setBasis];
}

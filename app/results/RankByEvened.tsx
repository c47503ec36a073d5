import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { useBasis } from './useResults';

export const ABOUT_EVENING =
  'The evened average takes each coach’s lean off their ratings. It is right only when the coaches saw comparable groups.';

export function RankByEvened({ tryoutId }: { tryoutId: string }): ReactElement {
  const [basis, setBasis] = useBasis(tryoutId);
  return (
    <Choice
      kind="checkbox"
      title="Rank by evened average"
      description={ABOUT_EVENING}
      checked={basis === 'evened'}
      onPress={() => setBasis(basis === 'evened' ? 'plain' : 'evened')}
    />
  );
}

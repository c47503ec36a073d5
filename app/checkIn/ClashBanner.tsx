import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { clashWords, type Clash } from '@/core/checkIn/clashes';
import { walkUpIn } from '@/core/roster/doubles';
import { byName } from '@/core/scoring/athleteOrder';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useMerge } from '../athletes/useMerge';

interface Props {
  leagueId: string;
  clashes: readonly Clash[];
  isOwner: boolean;
  onEdit(athleteId: string): void;
}

/** Names one clash of bibs at a time, with the way to mend it. */
export function ClashBanner({ leagueId, clashes, isOwner, onEdit }: Props): ReactElement | null {
  const merge = useMerge(leagueId);
  // Two children in one bib come first: a walk-up can be matched after the tryout.
  const clash = clashes.find((each) => !walkUpIn(each)) ?? clashes[0];
  if (!clash) return null;
  const text =
    clashWords(clash) + (clashes.length > 1 ? ` ${clashes.length} bibs clash in all.` : '');
  const double = walkUpIn(clash);

  if (!double) {
    const { id } = [...clash].sort(byName).at(-1)!;
    return (
      <Banner
        tone="error"
        text={text}
        action={{ title: 'Change a bib', onPress: () => onEdit(id) }}
      />
    );
  }
  if (!isOwner) return <Banner text={`${text} If they are one child, the owner can match them.`} />;
  return (
    <Banner
      text={text}
      action={{ title: 'Same child', onPress: () => merge([double]) && guardTouches() }}
    />
  );
}

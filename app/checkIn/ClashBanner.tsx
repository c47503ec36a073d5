import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { clashWords, type Clash } from '@/core/checkIn/clashes';
import { areDifferent } from '@/core/reading/children';
import { walkUpsIn, type Double } from '@/core/roster/doubles';
import { useAnswer } from '@/hooks/useAnswer';
import type { LeagueView } from '@/sync/view/leagueView';
import { byName } from '@/core/scoring/athleteOrder';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useMerge } from '../athletes/useMerge';

interface Props {
  view: LeagueView;
  clashes: readonly Clash[];
  isOwner: boolean;
  onEdit(athleteId: string): void;
}

/** Names one clash of bibs at a time, with the way to mend it. */
export function ClashBanner({ view, clashes, isOwner, onEdit }: Props): ReactElement | null {
  const merge = useMerge(view);
  const doubles = useAnswer(view, (state) =>
    clashes.map((clash): Double | undefined =>
      walkUpsIn(clash).find(
        ({ extra, kept, alike }) => alike === 'bib' && !areDifferent(state, extra.id, kept.id),
      ),
    ),
  );
  // Two children in one bib come first: a walk-up can be matched after the tryout.
  const place = Math.max(0, doubles.indexOf(undefined));
  const [clash, double] = [clashes[place], doubles[place]];
  if (!clash) return null;
  const text =
    clashWords(clash) + (clashes.length > 1 ? ` ${clashes.length} bibs clash in all.` : '');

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
      action={{ title: 'Same child', onPress: () => merge([double]).then(guardTouches) }}
    />
  );
}

import { splitEvaluationKey } from '@/core/league/keys';
import type { PlacedSkill } from '@/core/reading/setup';
import type { Lineup } from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import type { ScorePad } from './scorePad';

/** How many of a lineup I have scored. After a tap it looks at that athlete alone. */
export class ScoredTally {
  private readonly scored = new Set<string>();
  private revision: number | undefined;

  constructor(
    private readonly pad: ScorePad,
    private readonly lineup: Lineup,
    private readonly skills: readonly PlacedSkill[],
  ) {}

  count(): number {
    const { revision, changedEvaluations } = this.pad.view;
    if (revision === this.revision) return this.scored.size;
    const touched =
      changedEvaluations && revision - 1 === this.revision
        ? changedEvaluations
            .map((id) => splitEvaluationKey(id)[1])
            .filter((id) => this.lineup.places.has(id))
        : this.lineup.places.keys();
    for (const id of touched) {
      if (isScored(this.pad.card(id), this.skills)) this.scored.add(id);
      else this.scored.delete(id);
    }
    this.revision = revision;
    return this.scored.size;
  }
}

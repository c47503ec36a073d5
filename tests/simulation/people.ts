import type { NewChange } from '@/core/changes/change';
import type { SkillRow, TryoutRow } from '@/core/league/rows';
import { recentlyDeleted } from '@/core/reading/deleted';
import { earlierScaleChange, latestScaleChange } from '@/core/reading/rescales';
import { upsert } from '@/scripts/lib/leaguePlan';
import type { Client } from '@/sync/client';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Field } from './field';
import { edit, Moves } from './moves';
import type { Seat } from './seat';

/** What people do with the app, going only by what their own screen shows. */
export class Person {
  private readonly random;
  private readonly client: Client;

  constructor(
    private readonly field: Field,
    private readonly seat: Seat,
  ) {
    this.random = field.world.random;
    this.client = seat.client!;
  }

  /** A long roster has notes enough to pass what Android can read back under one key. */
  foundLeague(leagueId: string, hasLongRoster: boolean) {
    const moves = this.movesIn({ id: leagueId } as LeagueView);
    const notes = () => ({ notes: moves.word() + '選'.repeat(hasLongRoster ? 990 : 0) });
    const athletes = hasLongRoster ? 720 : this.random.between(3, 8);
    this.seat.submit(leagueId, [
      upsert('league', { id: leagueId, name: 'Sample league' }),
      ...Array.from({ length: athletes }, () => moves.newAthlete(notes())),
      ...moves.newTryout(this.random.chance(0.85)),
    ]);
  }

  score(view: LeagueView) {
    const changes = this.movesIn(view).score();
    const { tryoutId, skillId } = (changes?.[0]!.payload ?? {}) as any;
    const skill = skillId && view.setup(tryoutId)!.skills.find(({ id }) => id === skillId);
    if (skill) this.field.world.count(`rating: ${skill.skillKind}`);
    const { attempts, values } = (changes?.[0]!.payload ?? {}) as any;
    const { byPlace, bands } = attempts ? skill.measure : ({} as any);
    const shapes = {
      byPlace,
      bands,
      unfinished: attempts?.includes('DNF'),
      several: values?.length > 1,
    };
    for (const shape in shapes) if (shapes[shape]) this.field.world.count(`rating: ${shape}`);
    this.submit(view, changes);
  }

  checkIn(view: LeagueView) {
    this.submit(view, this.movesIn(view).atDesk());
  }

  manage(view: LeagueView) {
    this.submit(view, this.ownersEdit(view));
  }

  /** Removes a coach or, rarely, deletes the league. With no signal, it just does not happen. */
  dismiss(view: LeagueView) {
    const coach = this.random.pick(view.members().filter(({ role }) => role === 'coach'));
    const deletes = !coach || this.random.chance(0.1);
    this.field.world.count(deletes ? 'owner: delete the league' : 'owner: remove a coach');
    this.client
      .online((api) =>
        deletes ? api.deleteLeague(view.id) : api.removeMember(view.id, coach.userId),
      )
      .catch(() => {});
  }

  reviewNotSaved() {
    const { client, random, field } = this;
    const ids = client.notSaved().flatMap(({ change }) => (random.chance(0.6) ? change.id : []));
    if (ids.length === 0) return;
    const discards = random.chance(0.2);
    field.world.trace(() => `${this.seat.name} ${discards ? 'discards' : 'sends again'} ${ids}`);
    if (!discards) return client.sendAgain(ids);
    for (const { change } of client.withDependents(ids)) {
      for (const record of field.referee.recordsOf(change.id)) record.isDiscarded = true;
    }
    client.discard(ids);
  }

  private ownersEdit(view: LeagueView): NewChange[] | undefined {
    const { random } = this;
    const moves = this.movesIn(view);
    const tryout = random.pick(view.tryouts());
    if (!tryout) return moves.newTryout(true);
    const { id, status } = tryout;
    if (status !== 'open' && random.chance(0.4)) return edit('tryout', tryout, { status: 'open' });

    const { skills } = view.setup(id)!;
    const skill = random.pick(skills);
    const confirmScale = random.pick(['clear', 'convert']);
    const undoScale = (row: TryoutRow | SkillRow | undefined) => {
      const change =
        row &&
        ((random.chance(0.5) && earlierScaleChange(view.state, row)) ||
          latestScaleChange(view.state, row));
      return change && edit(row.kind, row, { undoScale: change.to.id });
    };
    const erase = (deleted = random.pick(recentlyDeleted(view.state))) =>
      void (
        deleted && this.client.online((api) => api.erase(deleted.kind, deleted.id)).catch(() => {})
      );
    const ownScale = () => (random.chance(0.3) ? null : moves.ownScale());
    return moves.choose([
      ...moves.aboutChildren(id),
      ...moves.aboutForm(id),
      [
        8,
        () =>
          edit('tryout', tryout, {
            ...moves.aScale(),
            ...(status !== 'draft' && { confirmScale }),
          }),
      ],
      [5, () => edit('skill', skill, { scale: ownScale(), confirmScale })],
      [
        1,
        () => edit('skill', skill, { kind: 'rating', scale: null, ...moves.aKind(), confirmScale }),
      ],
      [4, () => undoScale(tryout)],
      [4, () => undoScale(random.pick(skills.filter(({ scales }) => scales)))],
      [5, () => edit('tryout', tryout, { ownRatingsOnly: !tryout.ownRatingsOnly })],
      [5, () => moves.aCombination(id)],
      [3, erase],
      [1, () => edit('league', view, { name: moves.word() })],
      [1, () => (random.chance(0.4) ? [{ entity: 'tryout', op: 'delete', payload: { id } }] : [])],
      [1, () => moves.newTryout(random.chance(0.5))],
    ]);
  }

  private movesIn(view: LeagueView) {
    return new Moves(this.random, this.client, view, this.field.surnameIn(view.id));
  }

  private submit(view: LeagueView, changes?: NewChange[]) {
    if (changes?.length) this.seat.submit(view.id, changes);
  }
}

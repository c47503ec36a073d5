import type { NewChange } from '@/core/changes/change';
import type { SkillRow, TryoutRow } from '@/core/league/rows';
import { recentlyDeleted } from '@/core/reading/deleted';
import { earlierScaleChange, latestScaleChange } from '@/core/reading/rescales';
import { upsert } from '@/scripts/lib/leaguePlan';
import type { Client } from '@/sync/client';
import type { LeagueView } from '@/sync/view/leagueView';
import { note, rating } from '@/sync/newChanges';
import type { Field } from './field';
import { chipsOf } from './oracle/scales';
import type { Seat } from './seat';

const SCALES = [
  [1, 5, 1],
  [1, 5, 0.5],
  [0, 10, 1],
  [0, 10, 0.5],
  [1, 3, 1],
  [2, 8, 1],
];
const MEASURES = [{ lowIsBest: true, worst: 6, best: 4 }, { worst: 3, best: 6, take: 'mean' }, {}];
const CHOICES = ['Left', 'Right'].map((label, value) => ({ value, label }));
const WEIGHTS = [0, 0.5, 1, 1, 2, 3];
/** Few, so that taps on different devices meet. */
const BUSY_ATHLETES = 6;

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
    const notes = hasLongRoster ? { notes: '選'.repeat(1000) } : {};
    const athletes = hasLongRoster ? 720 : this.random.between(3, 8);
    this.seat.submit(leagueId, [
      upsert('league', { id: leagueId, name: 'Sample league' }),
      ...Array.from({ length: athletes }, () => this.newAthlete(leagueId, notes)),
      ...this.newTryout(leagueId, this.random.chance(0.85)),
    ]);
  }

  /** Rates, clears or writes a note. */
  score(view: LeagueView) {
    const { random } = this;
    const tryout = random.pick(view.tryouts().filter(({ status }) => status === 'open'));
    const athlete = this.anAthlete(view);
    if (!tryout || !athlete) return;
    const evaluation = { tryoutId: tryout.id, athleteId: athlete.id };
    const { skills } = view.setup(tryout.id)!;
    const skill = random.pick(skills);
    if (!skill || random.chance(0.15)) {
      return this.seat.submit(view.id, [note(evaluation, random.chance(0.15) ? '' : this.word())]);
    }
    const isRated = view.scorecard(tryout.id, athlete.id)!.mine[skill.index] !== undefined;
    if (isRated && random.chance(0.4))
      return this.seat.submit(view.id, [rating(evaluation, skill.id, undefined)]);
    const entered = {
      rating: () => ({ value: random.pick(chipsOf(skill.scale)) }),
      choice: () => ({ value: random.pick(CHOICES).value }),
      measure: () => ({
        attempts: Array.from(
          { length: random.between(1, 3) },
          () => random.between(350, 650) / 100,
        ),
      }),
    }[skill.skillKind]();
    this.field.world.count(`rating: ${skill.skillKind}`);
    this.seat.submit(view.id, [upsert('rating', { ...evaluation, skillId: skill.id, ...entered })]);
  }

  /** Marks a child here or absent, or adds a walk-up under one of a few bibs. */
  checkIn(view: LeagueView) {
    const { random } = this;
    const tryoutId = random.pick(view.tryouts())?.id;
    const athleteId = this.anAthlete(view)?.id;
    if (!tryoutId) return;
    const bib = random.pick(['61', '62']);
    const fields = random.pick([{ attendance: 'here', bib }, { attendance: 'absent' }, { bib }]);
    this.seat.submit(view.id, [
      athleteId && random.chance(0.6)
        ? upsert('checkIn', { tryoutId, athleteId, ...fields })
        : upsert('walkUp', { id: this.client.newId(), tryoutId, bib }),
    ]);
  }

  manage(view: LeagueView) {
    const changes = this.ownersEdit(view);
    if (changes) this.seat.submit(view.id, changes);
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
      field.referee.taps.get(change.id)!.isDiscarded = true;
    }
    client.discard(ids);
  }

  private ownersEdit(view: LeagueView): NewChange[] | undefined {
    const { random } = this;
    const tryout = random.pick(view.tryouts());
    if (!tryout) return this.newTryout(view.id, true);
    const { id, status } = tryout;
    const { events, skills } = view.setup(id)!;
    const [event, skill, athlete] = [
      random.pick(events),
      random.pick(skills),
      this.anAthlete(view),
    ];
    const remove = (entity: string, row?: { id: string }) =>
      row && [{ entity, op: 'delete', payload: { id: row.id } } as NewChange];
    const edit = (entity: string, row: { id: string } | undefined, fields: object) =>
      row && [upsert(entity, { id: row.id, ...fields })];
    const rescale = (confirmScale: string) =>
      edit('tryout', tryout, {
        ...this.aScale(),
        ...(status !== 'draft' && { confirmScale }),
      });
    const deleted = random.pick(recentlyDeleted(view.state));
    const merged = random.pick(view.state.all('athlete').filter(({ mergedInto }) => mergedInto));
    const undoScale = (row: TryoutRow | SkillRow | undefined) => {
      const change =
        row &&
        ((random.chance(0.5) && earlierScaleChange(view.state, row)) ||
          latestScaleChange(view.state, row));
      return change && edit(row.kind, row, { undoScale: change.to.id });
    };
    const erase = () =>
      void (
        deleted && this.client.online((api) => api.erase(deleted.kind, deleted.id)).catch(() => {})
      );
    const confirmScale = random.pick(['clear', 'convert']);
    if (status !== 'open' && random.chance(0.6)) return edit('tryout', tryout, { status: 'open' });

    const choices: [weight: number, make: () => NewChange[] | undefined][] = [
      [4, () => [this.newAthlete(view.id)]],
      [2, () => edit('athlete', athlete, { firstName: this.word() })],
      [2, () => edit('athlete', athlete, { bib: this.word() })],
      [2, () => remove('athlete', athlete)],
      [3, () => rescale('clear')],
      [3, () => rescale('convert')],
      [4, () => edit('tryout', tryout, { status: status === 'open' ? 'closed' : 'open' })],
      [1, () => edit('tryout', tryout, { name: this.word() })],
      [1, () => edit('league', view, { name: this.word() })],
      [2, () => event && [this.newSkill(event.id)]],
      [2, () => edit('skill', skill, { weight: random.pick(WEIGHTS) })],
      [
        1,
        () =>
          edit('event', event, {
            skillOrder: random.shuffled(event?.skills.map((row) => row.id) ?? []),
          }),
      ],
      [
        4,
        () =>
          edit('skill', skill, {
            scale: random.chance(0.3) ? null : this.ownScale(),
            confirmScale,
          }),
      ],
      [
        1,
        () => edit('skill', skill, { kind: 'rating', scale: null, ...this.aKind(), confirmScale }),
      ],
      [3, () => undoScale(tryout)],
      [3, () => undoScale(random.pick(skills.filter(({ scales }) => scales)))],
      [4, () => edit(deleted?.kind, deleted, { restore: true })],
      [2, erase],
      [3, () => edit('athlete', athlete, { mergedInto: this.anAthlete(view)?.id })],
      [1, () => edit('athlete', merged, { mergedInto: null })],
      [2, () => remove('skill', skill)],
      [1, () => (random.chance(0.7) ? remove('event', event) : remove('tryout', tryout))],
      [1, () => this.newTryout(view.id, random.chance(0.5))],
    ];
    return random.pick(choices.flatMap(([weight, make]) => Array(weight).fill(make)))();
  }

  private newTryout(leagueId: string, opens: boolean) {
    const id = this.client.newId();
    const events = [this.client.newId(), this.client.newId()];
    return [
      upsert('tryout', { id, leagueId, name: this.word(), date: '2027-03-14', ...this.aScale() }),
      ...events.map((eventId) => upsert('event', { id: eventId, tryoutId: id, name: this.word() })),
      ...[events[0]!, ...events].map((eventId) => this.newSkill(eventId)),
      ...(opens ? [upsert('tryout', { id, status: 'open' })] : []),
    ];
  }

  private newSkill(eventId: string) {
    const weight = this.random.pick(WEIGHTS);
    return upsert('skill', {
      id: this.client.newId(),
      eventId,
      name: this.word(),
      weight,
      ...this.aKind(),
    });
  }

  private aKind() {
    const { random } = this;
    return random.pick([
      {},
      {},
      {},
      {},
      { scale: this.ownScale() },
      { kind: 'measure', measure: random.pick(MEASURES) },
      { kind: 'choice', choices: CHOICES },
    ]);
  }

  private ownScale() {
    const [min, max, step] = this.random.pick(SCALES);
    return { min, max, step, lowIsBest: this.random.chance(0.2) };
  }

  private newAthlete(leagueId: string, more = {}) {
    const names = { firstName: this.word(), lastName: this.field.surnameIn(leagueId) };
    return upsert('athlete', {
      id: this.client.newId(),
      leagueId,
      ...names,
      bib: this.word(),
      ...more,
    });
  }

  private anAthlete(view: LeagueView) {
    return this.random.pick(view.athletes().slice(-BUSY_ATHLETES));
  }

  private aScale() {
    const [scaleMin, scaleMax, scaleStep] = this.random.pick(SCALES);
    return { scaleMin, scaleMax, scaleStep, lowIsBest: this.random.chance(0.2) };
  }

  private word() {
    return this.random.between(1e6, 1e9).toString(36);
  }
}

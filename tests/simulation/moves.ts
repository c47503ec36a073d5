import { puttingBack, settingAside } from '@/core/editing/settingAside';
import type { NewChange } from '@/core/changes/change';
import { recentlyDeleted } from '@/core/reading/deleted';
import type { PlacedEvent } from '@/core/reading/setup';
import { UNFINISHED } from '@/core/skills/skill';
import { upsert } from '@/scripts/lib/leaguePlan';
import type { Random } from '@/scripts/lib/random';
import type { Client } from '@/sync/client';
import { note, rating } from '@/sync/newChanges';
import type { LeagueView } from '@/sync/view/leagueView';
import { chipsOf } from './oracle/scales';
import type { Scale } from './oracle/tap';

const SCALES = [
  [1, 5, 1],
  [1, 5, 0.5],
  [0, 10, 1],
  [0, 10, 0.5],
  [1, 3, 1],
  [2, 8, 1],
];
const MEASURES = [
  { lowIsBest: true, worst: 6, best: 4 },
  { worst: 3, best: 6, take: 'mean' },
  { lowIsBest: true, byPlace: true },
  { byPlace: true, take: 'mean' },
  {},
];
const CHOICES = ['Left', 'Right', 'Both'].map((label, value) => ({ value, label }));
const WEIGHTS = [0, 0.5, 1, 1, 2, 3];
// Few of each, so that taps on different devices meet.
const BUSY_ATHLETES = 6;
const DESK_BIBS = ['61', '61', '62'];
const WALK_UP_NAMES = ['Ana', 'Ben'];
const AGE_GROUPS = ['U8', 'U10', 'U10', 'U10', null];

type Move = NewChange[] | undefined;
export type Choice = [weight: number, make: () => Move];

const remove = (entity: string, payload?: object) =>
  payload && [{ entity, op: 'delete', payload } as NewChange];

export const edit = (entity: string, row: { id: string } | undefined, fields: object) =>
  row && [upsert(entity, { id: row.id, ...fields })];

/** The changes that someone might make next, going only by what their own screen shows. */
export class Moves {
  constructor(
    private readonly random: Random,
    private readonly client: Client,
    private readonly view: LeagueView,
    private readonly surname: string,
  ) {}

  choose(choices: Choice[]): Move {
    return this.random.pick(choices.flatMap(([weight, make]) => Array(weight).fill(make)))();
  }

  /** Rates, clears or writes a note. */
  score(): Move {
    const { random, view } = this;
    const tryout = random.pick(view.tryouts().filter(({ status }) => status === 'open'));
    const athlete = tryout && this.anAthlete(tryout.id);
    if (!athlete) return;
    const evaluation = { tryoutId: tryout.id, athleteId: athlete.id };
    const skill = random.pick(view.setup(tryout.id)!.skills);
    if (!skill || random.chance(0.15))
      return [note(evaluation, random.chance(0.15) ? '' : this.word())];
    const isRated = view.scorecard(tryout.id, athlete.id)!.mine[skill.index] !== undefined;
    if (isRated && random.chance(0.4)) return [rating(evaluation, skill.id, undefined)];
    // Some are whole, so that athletes tie and meet a band's limit.
    const attempt = () =>
      random.chance(0.1)
        ? UNFINISHED
        : random.chance(0.5)
          ? random.between(4, 6)
          : random.between(350, 650) / 100;
    const words = random.shuffled(skill.choices.map(({ value }) => value));
    const entered = {
      rating: () => random.pick(chipsOf(skill.scale)),
      choice: () => (skill.several ? words.slice(0, random.between(1, 3)) : words[0]),
      measure: () => Array.from({ length: random.between(1, 3) }, attempt),
    }[skill.skillKind]();
    return [rating(evaluation, skill.id, entered, skill.skillKind)];
  }

  /** Checks a child in, takes that back, marks the rest absent, or adds a walk-up. */
  atDesk(): Move {
    const { random, view } = this;
    const tryoutId = random.pick(view.tryouts())?.id;
    if (!tryoutId) return;
    const athleteId = this.anAthlete(tryoutId)?.id;
    const bib = random.pick(DESK_BIBS);
    const fields = random.pick([{ attendance: 'here', bib }, { attendance: 'absent' }, { bib }]);
    const theRest = () =>
      view
        .athletesIn(tryoutId)
        .slice(-BUSY_ATHLETES)
        .filter(({ attendance }) => !attendance)
        .map(({ id }) =>
          upsert('checkIn', { tryoutId, athleteId: id, attendance: 'absent', isRest: true }),
        );
    const walkUp = () => ({
      ...{ id: this.client.newId(), tryoutId, bib },
      ...random.pick([{}, {}, {}, this.aName(), this.aName(), { firstName: WALK_UP_NAMES[0] }]),
      ageGroup: random.pick(AGE_GROUPS),
    });
    return this.choose([
      [5, () => athleteId && [upsert('checkIn', { tryoutId, athleteId, ...fields })]],
      [2, () => this.undoCheckIn()],
      [1, theRest],
      [5, () => [upsert('walkUp', walkUp())]],
      [2, () => this.takeBackWalkUp()],
    ]);
  }

  private takeBackWalkUp(): Move {
    const mine = this.view.state
      .all('athlete')
      .filter(({ addedBy }) => addedBy === this.client.user.id);
    const record = this.random.pick(mine.sort((a, b) => (a.id < b.id ? -1 : 1)));
    return remove('walkUp', record && { id: record.id, tryoutId: record.walkUp!.tryoutId });
  }

  /** What an owner says of children: on the roster, and in one tryout's list and results. */
  aboutChildren(tryoutId: string): Choice[] {
    const { random, view } = this;
    const athlete = this.anAthlete(random.chance(0.5) ? tryoutId : undefined);
    const records = view.state.all('athlete').sort((a, b) => (a.id < b.id ? -1 : 1));
    const aRecord = (isWanted: (record: any) => unknown) => random.pick(records.filter(isWanted));
    const aWalkUp = () => aRecord(({ walkUp, deleted }) => walkUp && !deleted);
    const either = () => (random.chance(0.5) && aWalkUp()) || this.anAthlete();
    const aDetail = () => Object.fromEntries([random.pick(Object.entries(this.details()))]);
    const sayDifferent = (one = either(), otherId = one?.mergedInto ?? either()?.id) =>
      otherId && edit('different', one, { otherId });
    const unsayDifferent = (one = aRecord(({ differentFrom }) => differentFrom?.[0])) =>
      one && remove('different', { id: one.id, otherId: random.pick(one.differentFrom!) });
    const leaveOut = () => ({
      ...{ tryoutId, coachId: random.pick(view.members()).userId },
      ...(random.chance(0.7) && athlete && { athleteId: athlete.id }),
    });
    const leftOut = random.pick(view.setup(tryoutId)!.tryout.leftOut ?? []);
    return [
      [3, () => [this.newAthlete()]],
      [1, () => edit('athlete', athlete, { firstName: this.word() })],
      [3, () => edit('athlete', aWalkUp(), this.aName())],
      [4, () => edit('athlete', athlete, aDetail())],
      [1, () => edit('athlete', athlete, { notes: random.chance(0.3) ? null : this.word() })],
      [2, () => edit('athlete', athlete, { offRoster: !athlete?.offRoster })],
      [2, () => athlete && remove('athlete', { id: athlete.id })],
      [5, (into = either()) => into && edit('athlete', either(), { mergedInto: into.id })],
      [
        1,
        () =>
          edit(
            'athlete',
            aRecord(({ mergedInto }) => mergedInto),
            { mergedInto: null },
          ),
      ],
      [3, sayDifferent],
      [1, unsayDifferent],
      [2, () => athlete && [upsert('listing', { tryoutId, athleteId: athlete.id, ...aDetail() })]],
      [3, () => [upsert('leaveOut', leaveOut())]],
      [2, () => this.setAside(tryoutId)],
      [
        1,
        () => leftOut && remove('leaveOut', JSON.parse(JSON.stringify({ tryoutId, ...leftOut }))),
      ],
    ];
  }

  /** Sets a coach's entries aside, or puts them back. */
  private setAside(tryoutId: string): Move {
    const { random, view } = this;
    const { tryout } = view.setup(tryoutId)!;
    const coachId = random.pick(view.members().filter(({ role }) => role !== 'owner'))?.userId;
    if (!coachId) return;
    const asked = { coachId, tryouts: [tryout], withRatings: random.chance(0.5) };
    const changes = random.chance(0.2)
      ? puttingBack(tryout, coachId).changes
      : settingAside(view.state, asked).changes;
    return changes[0] && JSON.parse(JSON.stringify(changes));
  }

  /** Counts some of the league's tryouts with this one, or none. */
  aCombination(id: string) {
    const { random, view } = this;
    const ids = view
      .tryouts()
      .flatMap((one) => (one.id === id || random.chance(0.8) ? one.id : []));
    const combine = ids.sort().map((tryoutId) => ({ tryoutId, weight: random.pick([1, 40, 60]) }));
    return edit('tryout', { id }, { combine: random.chance(0.1) ? null : combine });
  }

  /** What an owner does to a tryout and its form, changes of scale aside. */
  aboutForm(tryoutId: string): Choice[] {
    const { random, view } = this;
    const { tryout, scale, events, skills } = view.setup(tryoutId)!;
    const [event, skill] = [random.pick(events), random.pick(skills)];
    const aSkill = (kind: string) =>
      random.pick(skills.filter(({ skillKind }) => skillKind === kind));
    const someChoices = () =>
      random
        .shuffled(CHOICES)
        .slice(random.between(0, 2))
        .map((one) => (random.chance(0.2) ? { ...one, label: this.word() } : one));
    const deleted = random.pick(recentlyDeleted(view.state));
    const shuffled = (rows: readonly { id: string }[] = []) =>
      random.shuffled(rows.map(({ id }) => id));
    const moved = (id: string, { id: eventId, skills: others }: PlacedEvent) => [
      upsert('skill', { id, eventId }),
      upsert('event', { id: eventId, skillOrder: shuffled([...others, { id }]) }),
    ];
    return [
      [5, () => edit('tryout', tryout, { status: tryout.status === 'open' ? 'closed' : 'open' })],
      [1, () => edit('tryout', tryout, { name: this.word() })],
      [1, () => edit('tryout', tryout, { total: !tryout.total })],
      [1, () => edit('tryout', tryout, { eventOrder: shuffled(events) })],
      [1, () => this.newEvent(tryoutId, 1)],
      [1, () => edit('event', event, { optional: !event?.optional })],
      [1, () => edit('event', event, { skillOrder: shuffled(event?.skills) })],
      [1, () => event && remove('event', { id: event.id })],
      [2, () => event && [this.newSkill(event.id)]],
      [2, () => edit('skill', skill, { weight: random.pick(WEIGHTS) })],
      [1, () => edit('skill', skill, { name: this.word(), guidance: this.word() })],
      [5, () => edit('skill', aSkill('measure'), { measure: this.aMeasure(scale) })],
      [3, () => edit('skill', aSkill('choice'), { choices: someChoices() })],
      [1, () => edit('skill', aSkill('choice'), { several: random.chance(0.5) })],
      [
        3,
        () => (event && skill && skill.eventId !== event.id ? moved(skill.id, event) : undefined),
      ],
      [2, () => skill && remove('skill', { id: skill.id })],
      [4, () => edit(deleted?.kind, deleted, { restore: true })],
    ];
  }

  newTryout(opens: boolean) {
    const id = this.client.newId();
    const fields = { name: this.word(), date: '2027-03-14', total: this.random.chance(0.25) };
    return [
      upsert('tryout', { id, leagueId: this.view.id, ...fields, ...this.aScale() }),
      ...this.newEvent(id, 2),
      ...this.newEvent(id, 1),
      ...(opens ? [upsert('tryout', { id, status: 'open' })] : []),
    ];
  }

  newAthlete(more = {}) {
    const names = { firstName: this.word(), lastName: this.surname };
    const ids = { id: this.client.newId(), leagueId: this.view.id };
    return upsert('athlete', { ...ids, ...names, ...this.details(), ...more });
  }

  aKind() {
    const { random } = this;
    return random.pick([
      ...[{}, {}, {}, {}],
      { scale: this.ownScale() },
      ...Array(2).fill({ kind: 'measure', measure: random.pick(MEASURES) }),
      { kind: 'choice', choices: CHOICES, several: random.chance(0.5) },
    ]);
  }

  private aMeasure(tryoutScale: Scale) {
    const { random } = this;
    const bands = [4, 5.5].map((limit) => ({ limit, value: random.pick(chipsOf(tryoutScale)) }));
    return random.chance(0.6) ? { bands, lowIsBest: random.chance(0.5) } : random.pick(MEASURES);
  }

  ownScale() {
    const [min, max, step] = this.random.pick(SCALES);
    return { min, max, step, lowIsBest: this.random.chance(0.2) };
  }

  aScale() {
    const { min, max, step, lowIsBest } = this.ownScale();
    return { scaleMin: min, scaleMax: max, scaleStep: step, lowIsBest };
  }

  word() {
    return this.random.between(1e8, 1e9).toString(36);
  }

  private undoCheckIn() {
    const mine = this.view.state.all('checkIn').flatMap(({ id: key, said }) => {
      const [tryoutId, athleteId] = key.split('/');
      return said
        .filter(({ coachId, isUndone }) => coachId === this.client.user.id && !isUndone)
        .map(({ id, isListing }) =>
          remove(isListing ? 'listing' : 'checkIn', { tryoutId, athleteId, checkInId: id }),
        );
    });
    return this.random.pick(mine);
  }

  private newEvent(tryoutId: string, skills: number) {
    const id = this.client.newId();
    return [
      upsert('event', { id, tryoutId, name: this.word(), optional: this.random.chance(0.25) }),
      ...Array.from({ length: skills }, () => this.newSkill(id)),
    ];
  }

  private newSkill(eventId: string) {
    const fields = { name: this.word(), weight: this.random.pick(WEIGHTS), ...this.aKind() };
    return upsert('skill', { id: this.client.newId(), eventId, ...fields });
  }

  private details() {
    const { random } = this;
    return {
      bib: random.chance(0.2) ? null : String(random.between(1, 40)),
      birthYear: random.pick([2016, 2017, null]),
      ageGroup: random.pick(AGE_GROUPS),
    };
  }

  private aName() {
    return { firstName: this.random.pick(WALK_UP_NAMES), lastName: this.surname };
  }

  /** From a tryout's list, or from the roster. */
  private anAthlete(tryoutId?: string) {
    const all = tryoutId ? this.view.athletesIn(tryoutId) : this.view.athletes();
    return this.random.pick(all.slice(-BUSY_ATHLETES));
  }
}

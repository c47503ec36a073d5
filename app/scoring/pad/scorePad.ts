import type { AthleteRow } from '@/core/league/rows';
import type { Scorecard } from '@/core/reading/scorecard';
import type { Setup } from '@/core/reading/setup';
import { ageGroupsOf, type AgeGroup } from '@/core/scoring/ageGroups';
import {
  findAfter,
  freezeOrder,
  lineupOf,
  sortAthletes,
  type FrozenOrder,
  type Lineup,
  type SortOrder,
} from '@/core/scoring/lineup';
import { isScored, stationOf, type Station } from '@/core/scoring/station';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Preferences } from '@/sync/preferences';
import { Signal } from '@/sync/signal';
import { keepLast } from './keepLast';
import { Marker } from './marker';

export type Mode = 'athlete' | 'skill';
export type Way = 'previous' | 'next';

/** What this device remembers about a tryout. */
interface Choices {
  athleteId?: string;
  eventIds?: readonly string[];
  ageGroup?: string;
  sort?: SortOrder;
  mode?: Mode;
  /** The athlete whose means and notes I asked to see. */
  revealedId?: string;
  skillId?: string;
}

/**
 * One coach's place in one tryout: their station, their order of athletes and who is up. Every
 * reader is quick and returns the very same value until it changes, so screens read through `usePad`.
 */
export class ScorePad {
  readonly marker = new Marker(this);
  readonly jumped = new Signal<string>();
  /** Kept in memory alone. After a cold start it is frozen anew, from the remembered sort. */
  private order: FrozenOrder | undefined;
  /** The last place in the lineup that was up. After a jump out of it, Next carries on from here. */
  private anchor = -1;
  private readonly key: string;
  private readonly stationOf = keepLast(stationOf);
  private readonly ageGroupsOf = keepLast(ageGroupsOf);
  private readonly lineupOf = keepLast(lineupOf);

  constructor(
    readonly view: LeagueView,
    readonly tryoutId: string,
    private readonly preferences: Preferences,
  ) {
    this.key = `scoring/${tryoutId}`;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const signals = [this.view.changed, this.preferences.changed, this.marker.changed];
    const stops = signals.map((signal) => signal.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  };

  /** Calls back whenever another athlete comes up. Returns how to stop. */
  watchAthlete(listener: () => void): () => void {
    let shown = this.athleteId();
    return this.preferences.changed.subscribe(() => {
      const { athleteId } = this.choices();
      if (athleteId === shown) return;
      shown = athleteId;
      listener();
    });
  }

  /** A screen holds a pad only for as long as its tryout exists. */
  setup(): Setup {
    return this.view.setup(this.tryoutId)!;
  }

  card(athleteId: string): Scorecard {
    return this.view.scorecard(this.tryoutId, athleteId)!;
  }

  choices(): Choices {
    return this.preferences.get<Choices>(this.key) ?? {};
  }

  remember(choices: Choices): void {
    this.preferences.set(this.key, { ...this.choices(), ...choices });
  }

  station(): Station {
    return this.stationOf(this.setup(), this.choices().eventIds);
  }

  setStation(eventIds: readonly string[] | undefined): void {
    this.bringBackFiltered();
    this.remember({ eventIds });
  }

  setMode(mode: Mode): void {
    if (mode === 'skill') this.bringBackFiltered();
    this.remember({ mode });
  }

  setSort(sort: SortOrder): void {
    this.thaw();
    this.remember({ sort });
  }

  sort(): SortOrder {
    return this.choices().sort ?? 'bib';
  }

  ageGroups(): readonly AgeGroup[] {
    return this.ageGroupsOf(this.view.athletes());
  }

  ageGroup(): AgeGroup | undefined {
    const { ageGroup } = this.choices();
    return ageGroup ? this.ageGroups().find(({ key }) => key === ageGroup) : undefined;
  }

  setAgeGroup(ageGroup: string | undefined): void {
    this.thaw();
    this.remember({ ageGroup });
    if (this.place() === undefined) this.remember({ athleteId: this.lineup().athletes[0]?.id });
  }

  /** The athletes of my age group, or all of them, in no order. */
  athletes(): readonly AthleteRow[] {
    return this.ageGroup()?.athletes ?? this.view.athletes();
  }

  sorted(): AthleteRow[] {
    return sortAthletes(this.athletes(), this.sort(), ({ id }) => this.card(id).average);
  }

  lineup(): Lineup {
    const athletes = this.athletes();
    // An order frozen before the roster arrived would leave every athlete a newcomer.
    if (!this.order || (this.order.known.size === 0 && athletes.length > 0)) {
      this.order = freezeOrder(this.sorted(), athletes);
    }
    return this.lineupOf(this.order, athletes);
  }

  /** Opens an athlete of a list, whose order Previous and Next then keep. */
  start(listed: readonly AthleteRow[], athleteId: string): void {
    this.order = freezeOrder(listed, this.athletes());
    this.anchor = this.lineup().places.get(athleteId) ?? -1;
    this.remember({ athleteId, mode: 'athlete', revealedId: undefined });
  }

  show(athleteId: string): void {
    this.anchor = this.lineup().places.get(athleteId) ?? this.place() ?? this.anchor;
    this.remember({ athleteId, revealedId: undefined });
  }

  /** By skill, an athlete who has no row in the lineup opens on their own. */
  jump(athleteId: string): void {
    this.show(athleteId);
    if (this.place() === undefined) this.remember({ mode: 'athlete' });
    this.jumped.emit(athleteId);
  }

  athleteId(): string | undefined {
    return this.choices().athleteId ?? this.lineup().athletes[0]?.id;
  }

  /** Who is up. Nobody takes a deleted athlete's place unasked, or they would get the next tap. */
  athlete(): AthleteRow | undefined {
    const id = this.athleteId();
    return id ? this.view.athlete(id) : undefined;
  }

  /** The scorecard of who is up. */
  currentCard(): Scorecard | undefined {
    const athlete = this.athlete();
    return athlete && this.card(athlete.id);
  }

  showsOthers(): boolean {
    return this.choices().revealedId === this.athleteId();
  }

  place(): number | undefined {
    return this.lineup().places.get(this.athleteId() ?? '');
  }

  previous(): AthleteRow | undefined {
    const place = this.place();
    return this.lineup().athletes[place === undefined ? this.placeLeft() : place - 1];
  }

  next(): AthleteRow | undefined {
    return this.lineup().athletes[(this.place() ?? this.placeLeft()) + 1];
  }

  step(way: Way): void {
    const athlete = this[way]();
    if (athlete) this.show(athlete.id);
  }

  nextUnscored(): AthleteRow | undefined {
    const { skills } = this.station();
    return findAfter(
      this.lineup(),
      this.place() ?? this.placeLeft(),
      ({ id }) => id !== this.athleteId() && !isScored(this.card(id), skills),
    );
  }

  private thaw(): void {
    this.order = undefined;
    this.anchor = -1;
  }

  /** Whom "Unscored" left out at one station is still to be rated at the next, or in a drill. */
  private bringBackFiltered(): void {
    if (this.order && this.order.ids.length < this.order.known.size) this.thaw();
  }

  /** Where I left the lineup. When an athlete is deleted, the next has already moved up. */
  private placeLeft(): number {
    return this.athlete() ? this.anchor : Math.max(this.anchor - 1, -1);
  }
}

import { START } from '@/core/league/cursor';
import { LEAGUE_PART, splitPartName } from '@/core/league/parts';
import type { SharedRow, TombstoneRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { sweep } from '@/core/league/sweep';
import { groupedBy, sameItems } from '@/core/utils/lists';
import type { IdMaker } from '../ids';
import { fromFile, FILE_ITEMS, toFiles } from '../storage/files';
import { SerialQueue } from '../storage/serialQueue';
import type { Storage } from '../storage/storage';
import { PENDING_PART, type PulledRows, type Part } from './pulledRows';
import { bestManifest, MANIFEST_ENDING, manifestText, type PartRecord } from './manifest';

const MOST_UNFILED_ROWS = 32;
const LONGEST_MANIFEST = 100_000;
const SPARE_FILES = 24;
const EVERYTHING: Part['gaps'] = [{ commit: 0, id: '' }];

/** What one save stores of one part. */
interface Plan {
  part: Part;
  record: Omit<PartRecord, 'files'>;
  isAfresh: boolean;
  rewritesAsked: number;
}

const isOthers = (name: string): boolean => splitPartName(name)[1] === 'others';

/** Whether a part's files are so many, or repeat so many rows, that it should be written afresh. */
function isUntidy({ files, rows, isLoaded }: Part): boolean {
  const filed = files.reduce((sum, file) => sum + file.rows, 0);
  const hasTooMany = files.length > SPARE_FILES + (2 * filed) / FILE_ITEMS;
  return hasTooMany || (isLoaded && filed > 1.5 * rows.size + FILE_ITEMS);
}

function swept(
  rows: readonly SharedRow[],
  tombstones: readonly TombstoneRow[],
): readonly SharedRow[] {
  if (tombstones.length === 0) return rows;
  const state = new LeagueState('');
  for (const row of rows) state.put(row);
  sweep(state, tombstones);
  return state.written() as SharedRow[];
}

/**
 * One league's copy on disk: files of rows, which never change, and a manifest that names them.
 * Each save writes a new manifest last and only then removes what the old one needed, so a kill, a
 * failed write or a second tab leaves some whole copy behind.
 */
export class CopyFiles {
  /** The revision of the copy that a restart would find, or -1 if it would find less than any. */
  revision = 0;
  /** The latest manifest and its files. */
  private needed = new Set<string>();
  /** The keys that were here at the start or written since. Another tab's newer ones are left alone. */
  private readonly known = new Set<string>();
  /** Keys that may be listed and yet hold nothing. */
  private readonly doubtful = new Set<string>();
  private readonly work = new SerialQueue();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
    private readonly pulled: PulledRows,
  ) {}

  /** Reads the roster and set-up, given the league's keys. Tryouts' parts are left for `loadParts`. */
  async load(listed: readonly string[]): Promise<void> {
    const { pulled, known } = this;
    for (const key of listed) known.add(key.slice(this.prefix.length));
    for (const key of known) this.ids.stayAbove(key);
    const keys = [...known].filter((key) => key.endsWith(MANIFEST_ENDING)).sort();
    const texts = await this.read(keys);
    if (texts.includes(null)) {
      // Another tab has saved since the keys were listed.
      const now = await this.storage.keys(this.prefix);
      if (listed.some((key) => !now.includes(key))) return (known.clear(), this.load(now));
    }
    const best = bestManifest(texts, (key) => known.has(key));
    if (!best) return;

    const { parts, ...rest } = best.manifest;
    const filesOf = (name: string): Part['files'] =>
      parts.find((one) => one.name === name)?.files ?? [];
    const league = await this.rowsIn(filesOf(LEAGUE_PART));
    const pending = await this.rowsIn(filesOf(PENDING_PART));
    if (!league) return;
    const files = parts.flatMap((part) => part.files.map(({ key }) => key));
    this.needed = new Set([...files, keys[best.place]!]);
    Object.assign(pulled, rest);
    for (const { name, unfiled, ...fields } of parts) {
      const filed = { [LEAGUE_PART]: league, [PENDING_PART]: pending }[name];
      const part = Object.assign(pulled.part(name), fields);
      part.isLoaded = filed !== undefined || part.files.length === 0;
      for (const row of unfiled) part.unfiled.set(row.id, row);
      pulled.addStored(name, (filed ?? []).concat(unfiled));
    }
    if (!pending) pulled.dropPending();
    this.noteLosses(known);
  }

  /** Reads tryouts' parts into the copy. `then` runs in the same turn, so that no screen sees half. */
  loadParts(names: readonly string[], then: () => void): Promise<void> {
    return this.work.run(() => this.readParts(names, then));
  }

  /**
   * Brings the disk up to the copy, and writes again whatever the disk has lost. `onLoad` is told if
   * that took reading a part into the copy.
   */
  save(onLoad: () => void = () => {}): Promise<void> {
    return this.work.run(async () => {
      const { pulled } = this;
      try {
        const listed = await this.storage.keys(this.prefix);
        const sound = listed.filter((key) => !this.doubtful.has(key));
        this.noteLosses(new Set(sound.map((key) => key.slice(this.prefix.length))));
        if (pulled.cursor === START && !pulled.pending) {
          this.needed = new Set();
          this.revision = pulled.revision;
        } else if (this.revision !== pulled.revision) {
          const untidy = [...pulled.parts].flatMap(([name, part]) => (isUntidy(part) ? name : []));
          await this.readParts(untidy, onLoad);
          return await this.write();
        }
        await this.removeNeedless();
      } catch (error) {
        this.revision = -1;
        throw error;
      }
    });
  }

  /** A removal that fails on iOS can delete a file and leave its key listed. */
  countAsLost(keys: readonly string[]): void {
    for (const key of keys) this.doubtful.add(key);
  }

  holds(key: string): boolean {
    return key.startsWith(this.prefix) && this.needed.has(key.slice(this.prefix.length));
  }

  /** Where the other coaches' ratings are, which scoring can do without. */
  keysOfOthers(): string[] {
    return [...this.pulled.parts]
      .flatMap(([name, { files }]) => (isOthers(name) ? files : []))
      .map(({ key }) => this.prefix + key);
  }

  wipe(): Promise<void> {
    return this.work.run(async () => this.storage.remove(await this.storage.keys(this.prefix)));
  }

  drained(): Promise<void> {
    return this.work.drained();
  }

  private read(keys: readonly string[]): Promise<(string | null)[]> {
    return this.storage.read(keys.map((key) => this.prefix + key));
  }

  /** The rows of these files, or `undefined` if one is missing or damaged. */
  private async rowsIn(files: Part['files']): Promise<SharedRow[] | undefined> {
    if (files.length === 0) return [];
    const read = (await this.read(files.map(({ key }) => key))).map(fromFile<SharedRow>);
    return read.includes(undefined) ? undefined : (read as SharedRow[][]).flat();
  }

  private async readParts(names: readonly string[], then: () => void): Promise<void> {
    const { pulled } = this;
    const parts = [...pulled.parts].filter(
      ([name, part]) => names.includes(name) && !part.isLoaded,
    );
    if (parts.length === 0) return;
    const contents = await Promise.all(parts.map(([, { files }]) => this.rowsIn(files)));
    parts.forEach(([name, part], index) => {
      // A page from the start, or an erasure, may have replaced the part meanwhile.
      if (pulled.parts.get(name) !== part) return;
      const rows = contents[index];
      if (rows) pulled.addStored(name, swept(rows, pulled.unswept));
      else this.lose(part);
      part.isLoaded = true;
    });
    then();
  }

  private noteLosses(listed: ReadonlySet<string>): void {
    if (![...this.needed].every((key) => listed.has(key))) this.revision = -1;
    for (const part of this.pulled.parts.values()) {
      if (!part.files.every(({ key }) => listed.has(key))) this.lose(part);
    }
  }

  /** What is in memory is written again. What was only on disk has to be fetched again. */
  private lose(part: Part): void {
    this.revision = -1;
    if (!part.isLoaded) part.gaps = EVERYTHING;
    Object.assign(part, { files: [], isLoaded: true, rewritesAsked: 1 });
  }

  private async write(): Promise<void> {
    // Pages go on arriving while this writes, so all that it stores is taken first, in one turn.
    const { revision, cursor, pending, syncedAt, unswept } = this.pulled;
    const tombstones = [...unswept];
    const plans = [...this.pulled.parts].map(([name, part]): Plan => {
      const { gaps, rowsToCome, rewritesAsked } = part;
      const isAfresh = part.isLoaded && (rewritesAsked > 0 || isUntidy(part));
      const unfiled = [...(isAfresh ? part.rows : part.unfiled).values()];
      return { part, isAfresh, rewritesAsked, record: { name, gaps, rowsToCome, unfiled } };
    });
    const text = (): string => {
      const parts = plans.map(({ part, record }) => ({ ...record, files: part.files }));
      return manifestText({ cursor, pending, syncedAt, parts });
    };

    for (const { part, record } of plans) await this.sweepFiles(record.name, part, tombstones);
    const unfiled = plans.reduce((sum, { record }) => sum + record.unfiled.length, 0);
    const isFew = unfiled <= MOST_UNFILED_ROWS && !plans.some(({ isAfresh }) => isAfresh);
    let manifest = isFew ? text() : undefined;
    const errors: unknown[] = [];
    if (!manifest || manifest.length > LONGEST_MANIFEST) {
      for (const plan of plans) if (!isOthers(plan.record.name)) await this.file(plan);
      // A disk with no room for the other coaches' ratings can still hold what scoring needs.
      for (const plan of plans.filter(({ record }) => isOthers(record.name))) {
        await this.file(plan).catch((error: unknown) => {
          errors.push(error);
          Object.assign(plan.record, { gaps: EVERYTHING, unfiled: [] });
        });
      }
      manifest = text();
    }

    const files = plans.flatMap(({ part }) => part.files.map(({ key }) => key));
    this.needed = new Set([...files, await this.put(manifest, MANIFEST_ENDING)]);
    unswept.splice(0, tombstones.length);
    if (errors.length === 0) this.revision = revision;
    await this.removeNeedless();
    if (errors.length > 0) throw errors[0];
  }

  /** Moves a part's unfiled rows into files. */
  private async file({ part, record, isAfresh, rewritesAsked }: Plan): Promise<void> {
    part.files = [...(isAfresh ? [] : part.files), ...(await this.putRows(record.unfiled))];
    part.rewritesAsked -= rewritesAsked;
    for (const row of record.unfiled)
      if (part.unfiled.get(row.id) === row) part.unfiled.delete(row.id);
    record.unfiled = [];
  }

  /** Rewrites only the files that hold something erased. */
  private async sweepFiles(
    name: string,
    part: Part,
    tombstones: readonly TombstoneRow[],
  ): Promise<void> {
    const [tryoutId, whose] = splitPartName(name);
    if (!whose || !tombstones.some(({ skill }) => (skill?.tryoutId ?? tryoutId) === tryoutId))
      return;
    for (const file of part.files) {
      const rows = await this.rowsIn([file]);
      const left = rows && swept(rows, tombstones);
      if (left && sameItems(left, rows)) continue;
      // The next save finds a damaged file gone, and makes up for it.
      if (!left) await this.remove([file.key]);
      const files = left ? await this.putRows(left) : [file];
      part.files = part.files.flatMap((other) => (other === file ? files : other));
    }
  }

  private async putRows(rows: readonly SharedRow[]): Promise<Part['files']> {
    const files = [];
    // Every closed tryout's list names an erased athlete, so it is filed apart from the ratings.
    try {
      for (const group of groupedBy(rows, ({ kind }) => kind === 'list').values())
        for (const { items, text } of toFiles(group))
          files.push({ key: await this.put(text), rows: items.length });
      return files;
    } catch (error) {
      // Half a part would only take room from the queue.
      await this.remove(files.map(({ key }) => key));
      throw error;
    }
  }

  private async put(text: string, ending: string = ''): Promise<string> {
    const key = this.ids.next() + ending;
    // A write that fails may have landed all the same.
    this.known.add(key);
    await this.storage.write(this.prefix + key, text);
    return key;
  }

  private removeNeedless(): Promise<void> {
    return this.remove([...this.known].filter((key) => !this.needed.has(key)));
  }

  private async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.storage.remove(keys.map((key) => this.prefix + key));
    for (const key of keys) this.known.delete(key);
  }
}

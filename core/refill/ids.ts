import { byStamp } from '../league/stamps';
import { hashOf } from '../utils/hash';
import { groupedBy } from '../utils/lists';
import { idIn, type Said } from './said';

/**
 * The same on every device, so that the server pulls a future stamp back only once. It sorts before
 * every real id, so that a rating never replaces itself.
 */
function madeUpId(text: string): string {
  const hex = [text, `/${text}`].map((one) => hashOf(one).toString(16).padStart(10, '0')).join('');
  return `00000000-0000-7${hex.slice(0, 3)}-8${hex.slice(3, 6)}-${hex.slice(8)}`;
}

const justAfter = (id: string): string =>
  id.slice(0, 24) + (parseInt(id.slice(24), 16) + 1).toString(16).padStart(12, '0');

/** A check-in, and the first scale of a tryout or a skill, go by their change's id. */
const isKnownById = ({ entity, payload }: Said): boolean =>
  'tryoutId' in payload
    ? entity === 'checkIn' || entity === 'listing'
    : 'name' in payload && ('leagueId' in payload || 'eventId' in payload);

/** Changes that were pulled back to one time stand in their order of arrival. These ids keep that. */
function idsInOrder(all: readonly Said[]): Map<string, string> {
  const pulledBack = all.filter(({ stamp }) => stamp[1].startsWith('~'));
  const firsts = [...groupedBy(pulledBack, ({ stamp }) => stamp[1]).values()].map(([one]) => one!);
  const ids = new Map<string, string>();
  let last = { at: 0, id: '' };
  for (const said of firsts.sort((a, b) => byStamp(a.stamp, b.stamp))) {
    const [at, tie] = said.stamp;
    const id = idIn(tie) ?? '';
    if (at !== last.at || id > last.id) last = { at, id };
    else if (!isKnownById(said)) ids.set(tie, (last.id = justAfter(last.id)));
  }
  return ids;
}

/** An id for each of these: its first one, where the row keeps that. */
export function idsFor(all: readonly Said[], userId: string): string[] {
  const inOrder = idsInOrder(all);
  const used = new Set<string>();
  /** One change may come back as several. The rest take its id under versions that no UUID has. */
  function idFor(tie: string): string | undefined {
    const id = idIn(tie);
    if (!id) return undefined;
    const twins = [...'123456789abcdef'].map((n) => `${id.slice(0, 14)}f${n}${id.slice(16)}`);
    // A migration's stamp may be just after a change's, and a twin sorts there too.
    const free = [...(tie.endsWith(id) ? [id] : []), ...twins].find((one) => !used.has(one));
    used.add(free ?? id);
    return free;
  }
  return all.map(
    ({ stamp: [at, tie], entity, op, payload }) =>
      idFor(inOrder.get(tie) ?? tie) ?? madeUpId(JSON.stringify([userId, at, entity, op, payload])),
  );
}

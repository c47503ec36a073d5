import { packChange, unpackChange, type PackedChange } from '@/core/changes/packing';
import type { Packing } from '../storage/pages';
import type { QueuedChange, LeagueChange } from './queuedChange';

/** The label and the commit are numbers in the table. An entry with no commit is waiting. */
type PackedQueued = [
  change: PackedChange,
  bib: number,
  name: number,
  skill: number,
  commit?: number,
  acceptedAt?: number,
];

/** Refusals and restores are rare, so their entries are written in full. */
export const QUEUE_PACKING: Packing<QueuedChange, PackedQueued | QueuedChange> = {
  pack(entry, table) {
    if (entry.state === 'refused' || entry.beforeRestore) return entry;
    const { bib, name, skill } = entry.label;
    const packed: PackedQueued = [
      packChange(entry.change, table),
      table.numberOf(bib),
      table.numberOf(name),
      table.numberOf(skill),
    ];
    if (entry.state === 'accepted') packed.push(table.numberOf(entry.commit), entry.acceptedAt);
    return packed;
  },

  unpack(packed, texts) {
    if (!Array.isArray(packed)) return packed;
    const [packedChange, bib, name, skill, commit, acceptedAt] = packed;
    const change = unpackChange(packedChange, texts) as LeagueChange;
    const label = { bib: texts[bib], name: texts[name], skill: texts[skill] };
    return commit === undefined
      ? { state: 'waiting', change, label }
      : { state: 'accepted', change, label, commit: texts[commit]!, acceptedAt: acceptedAt! };
  },
};

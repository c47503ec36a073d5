import { pack } from '@/core/packing/pack';
import { unpack } from '@/core/packing/unpack';

// At three bytes a character this stays under half of the 2 MB that Android can read back.
const FILE_CHARACTERS = 250_000;
/** Few enough that a phone packs or unpacks them without a pause that shows. */
export const FILE_ITEMS = 500;

export interface StoredFile<Item> {
  items: Item[];
  text: string;
}

/** Splits items, in order, into values that are safe to store. Each is packed when it is asked for. */
export function* toFiles<Item>(
  all: readonly Item[],
  most: number = FILE_ITEMS,
): Generator<StoredFile<Item>> {
  for (let start = 0; start < all.length; start += most) {
    const items = all.slice(start, start + most);
    const text = JSON.stringify(pack(items));
    if (text.length <= FILE_CHARACTERS || items.length === 1) yield { items, text };
    else yield* toFiles(items, Math.ceil(items.length / 2));
  }
}

/** A stored list, or `undefined` if it is missing or damaged. */
export function readList<Item>(text: string | null | undefined): Item[] | undefined {
  try {
    const items: unknown = JSON.parse(text ?? '');
    return Array.isArray(items) ? items : undefined;
  } catch {
    return undefined;
  }
}

/** The items of a stored file, or `undefined` if it is missing or damaged. */
export function fromFile<Item>(text: string | null | undefined): Item[] | undefined {
  try {
    return unpack<Item>(readList(text));
  } catch {
    return undefined;
  }
}

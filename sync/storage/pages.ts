import { TextTable } from '@/core/textTable';

// At three bytes a character this stays under half of the 2 MB that Android can read back.
const PAGE_CHARACTERS = 250_000;

/** How one kind of item is written. Texts that repeat go into the page's table. */
export interface Packing<Item, Packed> {
  pack(item: Item, table: TextTable): Packed;
  unpack(packed: Packed, texts: readonly string[]): Item;
}

export interface Page<Item> {
  items: Item[];
  /** A JSON list: the table, then the packed items. */
  text: string;
}

export const EMPTY_PAGE = '[[]]';

/** Splits items, in order, into values that are safe to store. */
export function toPages<Item, Packed>(
  items: readonly Item[],
  { pack }: Packing<Item, Packed>,
): Page<Item>[] {
  const pages: Page<Item>[] = [];
  for (let start = 0, end = 0; start < items.length; start = end) {
    const table = new TextTable();
    let packed = '';
    while (end < items.length && packed.length + table.characters < PAGE_CHARACTERS) {
      packed += `,${JSON.stringify(pack(items[end++]!, table))}`;
    }
    pages.push({
      items: items.slice(start, end),
      text: `[${JSON.stringify(table.texts)}${packed}]`,
    });
  }
  return pages;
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

/** The items of a stored page, or `undefined` if it is missing or damaged. */
export function fromPage<Item, Packed>(
  text: string | null | undefined,
  { unpack }: Packing<Item, Packed>,
): Item[] | undefined {
  const list = readList<Packed>(text);
  const texts = list?.shift();
  if (!list || !Array.isArray(texts)) return undefined;
  try {
    return list.map((packed) => unpack(packed, texts));
  } catch {
    return undefined;
  }
}

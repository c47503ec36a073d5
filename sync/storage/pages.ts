// At three bytes a character this stays under half of the 2 MB that Android can read back.
const PAGE_CHARACTERS = 250_000;

export interface Page<Item> {
  items: Item[];
  /** The items as a JSON list. */
  text: string;
}

/** Splits items, in order, into values that are safe to store. */
export function toPages<Item>(items: Iterable<Item>): Page<Item>[] {
  const pages: Page<Item>[] = [];
  let held: Item[] = [];
  let texts: string[] = [];
  let size = 0;
  const turnPage = (): void => {
    if (held.length > 0) pages.push({ items: held, text: `[${texts.join(',')}]` });
    held = [];
    texts = [];
    size = 0;
  };
  for (const item of items) {
    const text = JSON.stringify(item);
    if (size + text.length > PAGE_CHARACTERS) turnPage();
    held.push(item);
    texts.push(text);
    size += text.length;
  }
  turnPage();
  return pages;
}

/** The items of a stored page, or `undefined` if it is missing or damaged. */
export function fromPage<Item>(text: string | null | undefined): Item[] | undefined {
  try {
    const items: unknown = JSON.parse(text ?? '');
    return Array.isArray(items) ? items : undefined;
  } catch {
    return undefined;
  }
}

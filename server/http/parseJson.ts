import { Refusal } from '@/core/protocol/errors';

const MAX_DEPTH = 16;
/** Twice what a full batch of changes holds. Parsed, 4 MB of `{},` would take 25 times its size. */
const MAX_VALUES = 200_000;

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Reads the punctuation alone, so that a costly shape is refused before any of it is built. */
function checkShape(text: string): void {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < text.length; index++) {
    const char = text[index];
    if (inString) {
      if (char === '\\') index++;
      else if (char === '"') inString = false;
    } else if (char === '"') {
      inString = true;
    } else if (char === '{' || char === '[') {
      values++;
      if (++depth > MAX_DEPTH) throw new Refusal('invalid', 'The body is nested too deeply.');
    } else if (char === '}' || char === ']') {
      depth--;
    } else if (char === ',') {
      values++;
    }
  }
  if (values > MAX_VALUES) throw new Refusal('too_large');
}

function hasPrototypeKey(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return Object.hasOwn(value, '__proto__') || Object.values(value).some(hasPrototypeKey);
}

export function parseJsonObject(bytes: Uint8Array): object {
  let body: unknown;
  try {
    const text = utf8.decode(bytes);
    checkShape(text);
    body = JSON.parse(text);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'The body is not UTF-8 JSON.');
  }
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new Refusal('invalid', 'The body must be a JSON object.');
  }
  if (hasPrototypeKey(body)) throw new Refusal('invalid', 'No field may be named __proto__.');
  return body;
}

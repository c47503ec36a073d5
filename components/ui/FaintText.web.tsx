import type { ReactNode } from 'react';

/**
 * The page's style sheet draws the word from this attribute, as it would any other ornament, so
 * that find-in-page, translation and contrast checkers don't take it for content.
 */
export function FaintText({ word }: { word: string }): ReactNode {
  return <span data-faint-word={word} />;
}

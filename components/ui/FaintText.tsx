import type { ReactNode } from 'react';

export function FaintText({ word }: { word: string }): ReactNode {
  return word;
}

import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function ScoreScreen(): ReactElement {
  return <Header title="Score" />;
}

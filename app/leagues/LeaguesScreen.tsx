import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function LeaguesScreen(): ReactElement {
  return <Header title="Leagues" />;
}

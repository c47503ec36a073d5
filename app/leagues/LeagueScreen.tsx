import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function LeagueScreen(): ReactElement {
  return <Header title="League" />;
}

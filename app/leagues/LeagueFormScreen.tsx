import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function LeagueFormScreen(): ReactElement {
  return <Header title="LeagueForm" />;
}

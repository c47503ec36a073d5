import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function TryoutScreen(): ReactElement {
  return <Header title="Tryout" />;
}

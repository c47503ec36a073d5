import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function CoachesScreen(): ReactElement {
  return <Header title="Coaches" />;
}

import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function AthletesScreen(): ReactElement {
  return <Header title="Athletes" />;
}

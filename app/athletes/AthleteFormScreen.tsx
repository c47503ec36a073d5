import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function AthleteFormScreen(): ReactElement {
  return <Header title="AthleteForm" />;
}

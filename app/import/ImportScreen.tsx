import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function ImportScreen(): ReactElement {
  return <Header title="Import" />;
}

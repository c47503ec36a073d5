import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function ExportScreen(): ReactElement {
  return <Header title="Export" />;
}

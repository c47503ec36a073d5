import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function NotSavedScreen(): ReactElement {
  return <Header title="NotSaved" />;
}

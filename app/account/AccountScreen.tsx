import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function AccountScreen(): ReactElement {
  return <Header title="Account" />;
}

import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function JoinScreen(): ReactElement {
  return <Header title="Join" />;
}

import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function TryoutEditorScreen(): ReactElement {
  return <Header title="TryoutEditor" />;
}

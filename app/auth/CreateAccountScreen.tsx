import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function CreateAccountScreen(): ReactElement {
  return <Header title="CreateAccount" />;
}

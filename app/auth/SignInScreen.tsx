import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function SignInScreen(): ReactElement {
  return <Header title="SignIn" />;
}

import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';

export function ResetPasswordScreen(): ReactElement {
  return <Header title="ResetPassword" />;
}

import type { ReactElement } from 'react';
import type { TryoutStatus } from '@/core/league/rows';
import { Pill } from './ui/Pill';

const LOOKS = {
  draft: { text: 'Draft', tone: 'quiet' },
  open: { text: 'Open', tone: 'success' },
  closed: { text: 'Closed', tone: 'ink' },
} as const;

export function StatusPill({ status }: { status: TryoutStatus }): ReactElement {
  return <Pill {...LOOKS[status]} />;
}

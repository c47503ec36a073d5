import type { ReactElement } from 'react';
import type { TryoutStatus } from '@/core/league/rows';
import { Pill } from './ui/Pill';

export function RolePill({ isOwner }: { isOwner: boolean }): ReactElement {
  return isOwner ? <Pill text="Owner" tone="ink" /> : <Pill text="Coach" />;
}

const LOOKS = {
  draft: { text: 'Draft', tone: 'quiet' },
  open: { text: 'Open', tone: 'success' },
  closed: { text: 'Closed', tone: 'ink' },
} as const;

export function StatusPill({ status }: { status: TryoutStatus }): ReactElement {
  return <Pill {...LOOKS[status]} />;
}

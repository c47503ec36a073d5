import type { ReactElement } from 'react';
import { Pill } from './ui/Pill';

export function RolePill({ isOwner }: { isOwner: boolean }): ReactElement {
  return isOwner ? <Pill text="Owner" tone="ink" /> : <Pill text="Coach" />;
}

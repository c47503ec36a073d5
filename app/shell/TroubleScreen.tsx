import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { hideSplash } from '@/device/splash';

interface Props {
  title: string;
  message: string;
  action: string;
  onAction: () => void;
}

/** What shows when the app itself cannot go on. It needs no navigator and no data. */
export function TroubleScreen({ title, message, action, onAction }: Props): ReactElement {
  // A crash in the very first screen would otherwise leave the splash up for good.
  useEffect(hideSplash, []);
  return (
    <Screen header={<Header title="Time out" word="Pause" />}>
      <EmptyState icon="alert-triangle" title={title} message={message}>
        <Button title={action} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}

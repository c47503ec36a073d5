import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { DialogProvider } from '@/context/dialogs';
import { SessionProvider } from '@/context/session';
import type { SessionKeeper } from '@/context/sessionKeeper';
import { ToastProvider } from '@/context/toasts';
import { reportFault } from '@/device/crashReports';
import { forgetScreenAddress } from '@/device/screenAddress';
import { useAppFonts } from '@/hooks/useAppFonts';
import { Root } from './shell/Root';
import { TroubleScreen } from './shell/TroubleScreen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <TroubleScreen
      title="Something went wrong"
      message="Your ratings are safe on this device, and are still being sent."
      action="Back to leagues"
      onAction={resetErrorBoundary}
    />
  );
}

export function App({ keeper }: { keeper: SessionKeeper }): ReactElement {
  const hasFonts = useAppFonts();
  return (
    <GestureRoot>
      <SessionProvider keeper={keeper}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ToastProvider>
            <DialogProvider>
              <TouchGuard>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => reportFault('render', error)}
                  onReset={forgetScreenAddress}
                >
                  {hasFonts && <Root />}
                </ErrorBoundary>
              </TouchGuard>
              <DialogHost />
            </DialogProvider>
          </ToastProvider>
        </SafeAreaProvider>
      </SessionProvider>
    </GestureRoot>
  );
}

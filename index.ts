import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { SignedIn } from '@/app/shell/Root';
import { deviceEnvironment } from '@/context/deviceEnvironment';
import { runSession } from '@/context/runSession';
import { SessionKeeper } from '@/context/sessionKeeper';
import { reportFault, startCrashReports } from '@/device/crashReports';
import { keepInstallOffer } from '@/device/install';
import { cacheShell } from '@/device/offlineShell';
import { loadSession } from '@/device/sessionStore';

// First, since it sets the device's storage opening.
const keeper = new SessionKeeper(deviceEnvironment((error) => reportFault('sync', error)));
// Outside React, since a background task starts this code with no screens.
runSession(keeper);
// The screens load while the leagues are read. The keeper tells of a failure.
loadSession()
  .then((session) => session && SignedIn.load())
  .catch(() => undefined);

startCrashReports();
cacheShell(SignedIn.load);
keepInstallOffer();

registerRootComponent(() => createElement(App, { keeper }));

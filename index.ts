import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '@/app/App';
import { deviceEnvironment } from '@/context/deviceEnvironment';
import { runSession } from '@/context/runSession';
import { SessionKeeper } from '@/context/sessionKeeper';
import { reportFault, startCrashReports } from '@/device/crashReports';
import { keepInstallOffer } from '@/device/install';
import { cacheShell } from '@/device/offlineShell';

// First, since it sets the device's storage opening.
const keeper = new SessionKeeper(deviceEnvironment((error) => reportFault('sync', error)));
// Outside React, since a background task starts this code with no screens.
runSession(keeper);

startCrashReports();
cacheShell();
keepInstallOffer();
// Off by default in a browser, where hidden screens would then stay in reach of the keyboard.
enableScreens();

registerRootComponent(() => createElement(App, { keeper }));

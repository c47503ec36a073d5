import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '@/app/App';
import { deviceEnvironment } from '@/context/deviceEnvironment';
import { startCrashReports } from '@/device/crashReports';
import { cacheShell } from '@/device/offlineShell';

// First, since it sets the device's storage opening.
const env = deviceEnvironment();

startCrashReports();
cacheShell();
// Off by default in a browser, where hidden screens would then stay in reach of the keyboard.
enableScreens();

registerRootComponent(() => createElement(App, { env }));

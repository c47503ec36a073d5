import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceEnvironment } from '@/context/deviceEnvironment';
import { startCrashReports } from '@/device/crashReports';
import { cacheShell } from '@/device/offlineShell';

startCrashReports();
cacheShell();

const env = deviceEnvironment();
registerRootComponent(() => createElement(App, { env }));

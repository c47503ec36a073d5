import { DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FunctionComponent, ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/colors';
import { guardTouches } from '@/hooks/useTouchGuard';

export const containerProps = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } },
  // A browser keeps its tabs' titles in its history, so no screen puts a name there.
  documentTitle: { enabled: false },
};

export const navigatorProps = {
  // Every screen draws its own header.
  screenOptions: { headerShown: false },
  screenListeners: { focus: guardTouches },
};

type AnyScreens = Record<string, [path: string, FunctionComponent<never>]>;

// Addresses are for the browser's reload and Back. All begin with /app, clear of the API's paths.
export const addresses = { enabled: Platform.OS === 'web', prefixes: [] };

export function pathsOf(screens: AnyScreens): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, [path]]) => [name, path]));
}

/** A stack navigator that starts on the first of its screens. */
export function stackOf(screens: AnyScreens): FunctionComponent {
  const { Navigator, Screen } = createNativeStackNavigator();
  return function Stack(): ReactElement {
    return (
      <Navigator {...navigatorProps}>
        {Object.entries(screens).map(([name, [, screen]]) => (
          <Screen key={name} name={name} component={screen as FunctionComponent} />
        ))}
      </Navigator>
    );
  };
}

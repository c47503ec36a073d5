import { DefaultTheme } from '@react-navigation/native';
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

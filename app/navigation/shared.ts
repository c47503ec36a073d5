import { DefaultTheme } from '@react-navigation/native';
import { colors } from '@/constants/colors';

export const containerProps = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } },
  // A browser keeps its tabs' titles in its history, so no screen puts a name there.
  documentTitle: { enabled: false },
};

/** Every screen draws its own header. */
export const navigatorProps = { screenOptions: { headerShown: false } };

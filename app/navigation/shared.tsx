import { DefaultTheme } from '@react-navigation/native';
import { Suspense, type ReactElement } from 'react';
import { Loading } from '@/components/ui/Loading';
import { colors } from '@/constants/colors';

export const containerProps = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } },
  // A browser keeps its tabs' titles in its history, so no screen puts a name there.
  documentTitle: { enabled: false },
};

/** Every screen draws its own header, and most load on first use, to keep the start quick. */
export const navigatorProps = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <Suspense fallback={<Loading />}>{children}</Suspense>
  ),
};

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { LeaguesRoutes } from './routes';

type ShowList = <Name extends keyof LeaguesRoutes>(name: Name, params: LeaguesRoutes[Name]) => void;

/** Returns a function that shows one of the Leagues tab's lists from anywhere, closing any form. */
export function useShowList(): ShowList {
  const navigation = useNavigation();
  return (screen, params) => {
    const list = {
      screen,
      params,
      pop: true,
      initial: false,
    } as NavigatorScreenParams<LeaguesRoutes>;
    navigation.navigate('Tabs', { screen: 'LeaguesTab', params: list }, { pop: true });
  };
}

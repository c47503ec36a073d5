import { Platform } from 'react-native';

/** Attributes that react-native-web passes to the DOM and React Native has no types for. */
export function webProps(props: object): object | undefined {
  return Platform.OS === 'web' ? props : undefined;
}

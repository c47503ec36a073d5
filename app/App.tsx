import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function App(): ReactElement {
  return <Text>Youth Sports Tryout</Text>;
}

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { Text } from './Text';

/** The app's mark and name, for the `leading` slot of a header. */
export function Logo(): ReactElement {
  return (
    <View style={styles.logo}>
      <Image aria-hidden source={require('../../assets/logo.png')} style={styles.mark} />
      <Text variant="heading" color="white" allowFontScaling={false} style={styles.name}>
        Youth Sports Tryout
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { width: 36, height: 36 },
  name: { paddingTop: 2 },
});

import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/metrics';
import { Artwork } from './Artwork';

export function Thumbnail({ theme, seed, size = 64, borderRadius = radius.small }) {
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius }]}>
      <Artwork theme={theme} seed={seed} width={size} height={size} scale={size * 1.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

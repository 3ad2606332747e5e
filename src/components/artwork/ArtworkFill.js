import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { scenes } from '../../theme/scenes';
import { Artwork } from './Artwork';

/**
 * Fills its parent with artwork. With `landscapeHeight`, the sun and water stay within that
 * distance from the bottom, and white text is readable everywhere above it.
 */
export function ArtworkFill({ theme, landscapeHeight, style, ...artworkProps }) {
  const [size, setSize] = useState(null);

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that is hidden behind another one can report a size of zero.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      onLayout={updateSize}
      style={[styles.fill, { backgroundColor: scenes[theme].skyTop }, style]}
    >
      {size && (
        <Artwork
          theme={theme}
          textHeight={landscapeHeight && size.height - landscapeHeight}
          {...size}
          {...artworkProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

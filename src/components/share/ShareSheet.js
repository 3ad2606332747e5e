import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShareImage } from '../../hooks/useShareImage';
import { describeError } from '../../i18n/describeError';
import { radius, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { SCENE_NAMES } from '../../theme/scenes';
import { useTheme } from '../../theme/ThemeProvider';
import { Thumbnail } from '../artwork/Thumbnail';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Touchable } from '../Touchable';
import { ShareCard } from './ShareCard';

const IMAGE_WIDTH_PX = 1080;
const MAX_PREVIEW_WIDTH = 340;

/** @param {{content: {heading?: string, text: string, caption: string, theme: string}}} props */
export function ShareSheet({ title, content, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [theme, setTheme] = useState(content.theme);
  const { viewRef, share } = useShareImage(title);
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, windowWidth - 2 * SCREEN_MARGIN);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View aria-hidden style={styles.offscreen}>
        <ShareCard
          ref={viewRef}
          content={content}
          theme={theme}
          width={IMAGE_WIDTH_PX / PixelRatio.get()}
        />
      </View>
      <View style={styles.preview}>
        <ShareCard content={content} theme={theme} width={previewWidth} />
      </View>
      <View role="radiogroup" aria-label={t('share.artwork')} style={styles.scenes}>
        {SCENE_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`share.scenes.${name}`)}
            aria-checked={name === theme}
            onPress={() => setTheme(name)}
            style={[styles.scene, { borderColor: name === theme ? colors.accent : colors.surface }]}
          >
            <Thumbnail theme={name} seed={name} size={40} borderRadius={radius.full} />
          </Touchable>
        ))}
      </View>
      {share.error && <Banner tone="danger" message={describeError(share.error)} />}
      <Button
        label={t('share.shareImage')}
        icon="share-outline"
        isBusy={share.isPending}
        onPress={share.run}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH_PX },
  preview: { alignSelf: 'center', borderRadius: radius.large, overflow: 'hidden' },
  scenes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  scene: { padding: 2, borderWidth: 2, borderRadius: radius.full },
});

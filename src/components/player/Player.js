import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCitation, formatReference } from '../../i18n/format';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { scenes } from '../../theme/scenes';
import { ArtworkFill } from '../artwork/ArtworkFill';
import { DownloadButton } from '../downloads/DownloadButton';
import { DownloadFailure } from '../downloads/DownloadFailure';
import { FavoriteButton } from '../FavoriteButton';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { NavigationHeader } from '../NavigationHeader';
import { ShareButton } from '../share/ShareButton';
import { Text } from '../Text';
import { Caption } from './Caption';
import { PlayButton } from './PlayButton';
import { PlayerOptions } from './PlayerOptions';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';

export function Player({ meditation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { id, title, theme, durationSec, scriptureRef, scriptureText, translation } = meditation;
  const { skyTop, shade } = scenes[theme];
  const landscapeHeight = Math.round(Math.max(110, (height - 520) * 0.7));
  const caption = formatCitation(scriptureRef, translation);

  return (
    <View style={[styles.screen, { backgroundColor: shade, paddingBottom: insets.bottom }]}>
      <FocusedStatusBar isOnArtwork />
      <View style={{ backgroundColor: skyTop, paddingTop: insets.top }}>
        <NavigationHeader
          closeIcon="chevron-down"
          closeLabel={t('player.minimize')}
          buttonVariant="onArtwork"
        >
          <FavoriteButton kind="meditation" item={meditation} name={title} variant="onArtwork" />
          <DownloadButton isOnArtwork meditation={meditation} />
          <ShareButton
            kind="meditation"
            variant="onArtwork"
            content={{ heading: title, text: scriptureText, caption, theme }}
          />
        </NavigationHeader>
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.scene, { paddingBottom: landscapeHeight }]}>
          <ArtworkFill
            theme={theme}
            seed={id}
            landscapeHeight={landscapeHeight}
            waterHeight={landscapeHeight * 0.4}
          />
          <DownloadFailure meditationId={id} />
          <Text variant="title" color="onBrand" align="center">
            {title}
          </Text>
          <Text variant="control" color="onBrand" align="center">
            {formatReference(scriptureRef)}
          </Text>
        </View>
        <View style={styles.controls}>
          <Caption meditation={meditation} />
          <View style={styles.transport}>
            <SkipButton />
            <PlayButton durationSec={durationSec} />
            <SkipButton isForward />
          </View>
          <Scrubber durationSec={durationSec} />
          <PlayerOptions meditation={meditation} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  scene: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  controls: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
});

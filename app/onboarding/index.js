import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../src/components/Button';
import { FocusedStatusBar } from '../../src/components/FocusedStatusBar';
import { GradientFill } from '../../src/components/GradientFill';
import { IntroCard } from '../../src/components/onboarding/IntroCard';
import { PageDots } from '../../src/components/onboarding/PageDots';
import { SCREEN_MARGIN, spacing } from '../../src/theme/metrics';

const CARDS = [
  { name: 'calm', theme: 'morning' },
  { name: 'scripture', theme: 'general' },
  { name: 'reminders', theme: 'sleep' },
];

const openNextStep = () => router.navigate('/onboarding/length');

export default function IntroScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);

  function showNextCard() {
    if (currentIndex === CARDS.length - 1) {
      openNextStep();
      return;
    }
    setCurrentIndex(currentIndex + 1);
    pagerRef.current.scrollTo({ x: (currentIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <View style={styles.screen}>
      <GradientFill gradient="backgroundGradient" />
      <FocusedStatusBar isOnArtwork />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {CARDS.map((card, index) => (
          <IntroCard key={card.name} {...card} isCurrent={index === currentIndex} />
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        <PageDots count={CARDS.length} currentIndex={currentIndex} />
        <Button label={t('common.continue')} onPress={showNextCard} />
        <Button label={t('common.skip')} variant="text" onPress={openNextStep} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});

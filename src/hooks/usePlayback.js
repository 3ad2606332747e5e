import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSettings, useUpdateSettings } from './useSettings';

export { BACKGROUND_SOUNDS } from '../services/playback/backgroundSound';

/** `positionSec` changes twice a second, so select only the fields that the component shows. */
export function usePlaybackState(selector) {
  return useStore(useServices().playback.store, selector);
}

export function usePlaybackControls() {
  const { playback, runInBackground } = useServices();
  const isActive = usePlaybackState(({ phase }) => phase === 'playing' || phase === 'loading');
  const play = useAction(playback.play);
  const seekTo = (positionSec) => runInBackground('seek', () => playback.seekTo(positionSec));
  return {
    isActive,
    togglePlaying: isActive ? playback.pause : play.run,
    seekTo,
    skipBy: (offsetSec) => seekTo(playback.store.getState().positionSec + offsetSec),
    stopSession: playback.stopSession,
    closeSession: playback.closeSession,
    finishRating: playback.finishRating,
  };
}

/**
 * Returns the `{meditation, result}` of the session of `meditationId`, or null. It keeps the last
 * value after the session closes, so that the screen does not change while it slides away.
 */
export function useMeditationSession(meditationId) {
  const meditation = usePlaybackState((state) => state.meditation);
  const result = usePlaybackState((state) => state.result);
  const [session, setSession] = useState(null);
  const isChanged = session?.meditation !== meditation || session?.result !== result;
  if (meditation?.id === meditationId && isChanged) setSession({ meditation, result });
  return session?.meditation.id === meditationId ? session : null;
}

export function openPlayer(meditationId) {
  router.navigate(`/meditation/${meditationId}`);
}

/** Returns a function that starts a meditation by its id and opens the player. */
export function useStartMeditation() {
  const { playback } = useServices();
  return useAction(playback.startMeditation, { onSuccess: (_result, id) => openPlayer(id) }).run;
}

/** Starts the meditation when a link opened the player, so that the screen has had no session. */
export function useAutoplay(meditationId, isAvailable) {
  const { playback, runInBackground } = useServices();
  const hasSession = useMeditationSession(meditationId) !== null;
  useEffect(() => {
    if (!isAvailable || hasSession) return;
    runInBackground('start meditation', () => playback.startMeditation(meditationId));
  }, [hasSession, isAvailable, meditationId, playback, runInBackground]);
}

export function useSoundSettings() {
  const { playback } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const previewSound = (changes) => playback.applySoundSettings({ ...settings, ...changes });

  function saveSound(changes) {
    previewSound(changes);
    updateSettings(changes);
  }

  return {
    previewSound,
    saveSound,
    /** The timer keeps the background sound on, so it selects one if there is none. */
    setSleepTimer(minutes) {
      playback.setSleepTimer(minutes);
      if (minutes && !settings.backgroundSound) saveSound({ backgroundSound: 'brook' });
    },
  };
}

import { getCaptionIndex } from '../../domain/meditations';
import { usePlaybackState } from '../../hooks/usePlayback';
import { BottomSheet } from '../BottomSheet';
import { ScriptureQuote } from '../ScriptureQuote';
import { Text } from '../Text';

export function TranscriptSheet({ meditation, onClose }) {
  const { title, captions, scriptureText, scriptureRef, translation } = meditation;
  const currentIndex = usePlaybackState((state) => getCaptionIndex(captions, state.positionSec));
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScriptureQuote text={scriptureText} reference={scriptureRef} translation={translation} />
      {captions.map(({ startSec, text }, index) => (
        <Text key={startSec} variant="reading" color={index === currentIndex ? 'accent' : 'body'}>
          {text}
        </Text>
      ))}
    </BottomSheet>
  );
}

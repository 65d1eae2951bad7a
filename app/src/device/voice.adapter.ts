import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Vibration } from 'react-native';
import { logFault } from '@/lib/log-fault';
import type { Voice } from './device';

let unfinishedSentences = 0;

// expo-speech sets up no audio session, and without one iOS is silent once the screen locks.
async function duckOtherAudio(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

function endSentence(): void {
  unfinishedSentences -= 1;
  if (unfinishedSentences === 0) setIsAudioActiveAsync(false).catch(logFault);
}

export const voice: Voice = {
  async say(sentence) {
    unfinishedSentences += 1;
    await duckOtherAudio().catch(logFault);
    speak(sentence, { onDone: endSentence, onStopped: endSentence, onError: endSentence });
  },
  vibrate: () => Vibration.vibrate(),
};

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import { logFault } from '@/lib/log-fault';
import { i18n } from '@/locales/i18n';
import type { Voice } from './device';

let unfinishedSentences = 0;
let lastTask = Promise.resolve();

/** One at a time, so that sentences keep their order and a session isn't closed under a new one. */
function inTurn(task: () => Promise<void> | void): void {
  lastTask = lastTask.then(task).catch(logFault);
}

// expo-speech sets up no audio session, and without one iOS is silent once the screen locks.
async function openAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

function endSentence(): void {
  unfinishedSentences -= 1;
  if (unfinishedSentences === 0) inTurn(() => setIsAudioActiveAsync(false));
}

function sayOverOtherAudio(sentence: string, language: string): void {
  unfinishedSentences += 1;
  inTurn(openAudioSession);
  inTurn(() => speak(sentence, { language, onDone: endSentence, onStopped: endSentence }));
}

export const voice: Voice = {
  say(sentence) {
    // Without it, a phone set to German would read English in a German voice.
    const { language } = i18n;
    if (Platform.OS === 'ios') sayOverOtherAudio(sentence, language);
    // On Android, setting the audio mode ducks nothing, and it switches the speakerphone on.
    else speak(sentence, { language });
  },
  vibrate: () => Vibration.vibrate(),
};

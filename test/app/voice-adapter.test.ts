import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { voice } from '@/device/voice.adapter';
import { muteFaultLog } from './support/fault-log';

vi.mock('react-native', () => ({ Platform: {}, Vibration: {} }));
vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn(), setIsAudioActiveAsync: vi.fn() }));
vi.mock('expo-speech', () => ({ speak: vi.fn() }));

/** What the synthesiser has been given and hasn't finished. */
const queue = [];
let isSessionOpen;

const settle = () => new Promise(setImmediate);
const queued = () => queue.map(({ sentence }) => sentence);

async function say(...sentences) {
  sentences.forEach((sentence) => voice.say(sentence));
  await settle();
}

async function finishSentence() {
  queue.shift().onDone?.();
  await settle();
}

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = 'ios';
  isSessionOpen = false;
  setIsAudioActiveAsync.mockImplementation(async (isActive) => (isSessionOpen = isActive));
  speak.mockImplementation((sentence, options) =>
    queue.push({ sentence, isSessionOpen, ...options }),
  );
});

afterEach(async () => {
  while (queue.length > 0) await finishSentence();
});

describe('on iOS', () => {
  test('the session plays when locked or silenced, over other audio', async () => {
    await say('Run');
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  test('a sentence waits for the session to open', async () => {
    await say('Run');
    expect(queue).toMatchObject([{ isSessionOpen: true }]);
  });

  test('sentences keep their order when the session is slow to open', async () => {
    setAudioModeAsync.mockImplementationOnce(settle);
    await say('Run', 'Walk');
    await settle();
    expect(queued()).toEqual(['Run', 'Walk']);
  });

  test('the session stays open while a sentence is left', async () => {
    await say('Run', 'Walk');
    await finishSentence();
    expect(isSessionOpen).toBe(true);
  });

  test('the session closes after the last, so that music comes back up', async () => {
    await say('Run');
    await finishSentence();
    expect(isSessionOpen).toBe(false);
  });

  test('a session that is refused does not hold up later sentences', async () => {
    muteFaultLog();
    setIsAudioActiveAsync.mockRejectedValueOnce(new Error('A call is under way'));
    await say('Run', 'Walk');
    expect(queued()).toEqual(['Run', 'Walk']);
  });
});

test('on Android the audio mode is left alone, since it would switch a call to the speaker', async () => {
  Platform.OS = 'android';
  await say('Run');
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test.each(['ios', 'android'])("%s speaks in the app's language, not the phone's", async (os) => {
  Platform.OS = os;
  await say('Run');
  expect(queue).toMatchObject([{ sentence: 'Run', language: 'en' }]);
});

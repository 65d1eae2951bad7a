import { DISTANCE_UNIT_M, freshSplit } from '@wayfellow/core';
import type { AccountBase } from '../account-base';
import type { Cues } from '../cues.service';
import type { Profile } from '../profile.service';
import type { Recorder } from '../recorder/recorder.service';
import { createRecordingNote } from './recording-note';
import { splitSentence } from './sentences';

/** In metres, so that it still holds if the units are changed mid-run. */
interface LastMark {
  recordingId: string;
  markM: number;
}

/** Announces each kilometre or mile of a recording, once. */
export function cueSplits(
  { database, device }: AccountBase,
  { recorder, profile, cues }: { recorder: Recorder; profile: Profile; cues: Cues },
): void {
  const lastMark = createRecordingNote<LastMark>(database, 'last-split');

  recorder.onProgress(({ id, type, state, distanceM }) => {
    const { units } = profile.store.getState();
    const splitM = DISTANCE_UNIT_M[units];
    const markM = Math.floor(distanceM / splitM) * splitM;
    const last = lastMark.getState();
    const isNewMark = markM > (last?.recordingId === id ? last.markM : 0);
    if (!isNewMark || state === 'finished') return;

    lastMark.setState({ recordingId: id, markM });
    const split = freshSplit(recorder.measure(), splitM, device.clock.now());
    if (split) cues.give(splitSentence(split, type, units));
  });
}

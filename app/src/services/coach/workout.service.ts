import { skipStep, stepAt, WORKOUT_START } from '@wayfellow/core';
import type { StepAnchor, WorkoutStep } from '@wayfellow/core';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountBase } from '../account-base';
import type { Cues } from '../cues.service';
import type { Recorder } from '../recorder/recorder.service';
import type { RecordingProgress } from '../recorder/recording';
import type { Guides } from './guides.service';
import { createRecordingNote } from './recording-note';
import { stepSentence } from './sentences';

/** A copy of the guide as it was at Start, so that an edit by staff can't move a step mid-run. */
export interface LiveWorkout {
  recordingId: string;
  steps: WorkoutStep[];
  anchor: StepAnchor;
  /** The last step that was announced. */
  cuedIndex: number;
}

/** Leads a recording through its workout's steps. */
export interface WorkoutRunner {
  /** The latest recording that had a workout. */
  store: StoreApi<LiveWorkout | null>;
  /** Takes the step that the mover was looking at, since it may have ended under their thumb. */
  skip(index: number): void;
}

export function createWorkoutRunner(
  { database }: AccountBase,
  { recorder, guides, cues }: { recorder: Recorder; guides: Guides; cues: Cues },
): WorkoutRunner {
  const store = createRecordingNote<LiveWorkout>(database, 'live-workout');

  function workoutOf({ id, workoutId }: RecordingProgress): LiveWorkout | null {
    const live = store.getState();
    if (live?.recordingId === id) return live;

    const guide = workoutId === null ? null : guides.find(workoutId);
    if (guide?.kind !== 'workout') return null;
    return { recordingId: id, steps: guide.steps, anchor: WORKOUT_START, cuedIndex: -1 };
  }

  /** Steps that came and went unheard are passed over. */
  function cueCurrentStep(workout: LiveWorkout, seconds: number): void {
    const position = stepAt(workout.steps, workout.anchor, seconds);
    if (position.index <= workout.cuedIndex) return;
    store.setState({ ...workout, cuedIndex: position.index });
    cues.give(stepSentence(workout.steps, position));
  }

  recorder.onProgress((progress) => {
    if (progress.state !== 'recording') return;
    const workout = workoutOf(progress);
    if (workout) cueCurrentStep(workout, progress.unpausedSeconds);
  });

  function skip(index: number): void {
    const { recording } = recorder.store.getState();
    const workout = recording && workoutOf(recording);
    if (!workout) return;

    const { steps, anchor } = workout;
    const seconds = recording.unpausedSeconds;
    if (stepAt(steps, anchor, seconds).index !== index) return;
    const skipped = { ...workout, anchor: skipStep(steps, anchor, seconds) };
    store.setState(skipped);
    if (recording.state === 'recording') cueCurrentStep(skipped, seconds);
  }

  return { store, skip };
}

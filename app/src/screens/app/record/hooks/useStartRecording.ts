import type { ActivityType } from '@wayfellow/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '@/device/location';
import type { Aim } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { useLocationAccess } from './useLocationAccess';

const BACKGROUND_EXPLAINED_KEY = 'location.backgroundExplained';

type Stage = 'choosing' | 'explainingBackground' | 'failed';

interface StartRecording {
  access: LocationAccess | null;
  stage: Stage;
  isBusy: boolean;
  checkAccess(): void;
  start(): void;
  answerBackground(isWanted: boolean): void;
}

/** Asks for location, explains background location once on each phone, and starts the recorder. */
export function useStartRecording(type: ActivityType, aim?: Partial<Aim>): StartRecording {
  const { t } = useTranslation('record');
  const { location, preferences } = useWayfellow().device;
  const { recorder } = useAccount();
  const { access, check } = useLocationAccess();
  const [stage, setStage] = useState<Stage>('choosing');
  const [isBusy, setIsBusy] = useState(false);

  async function start(): Promise<void> {
    const current = await location.access();
    const granted = current === 'unasked' ? await location.askWhileInUse() : current;
    if (granted === 'whileInUse' && preferences.getItem(BACKGROUND_EXPLAINED_KEY) === null) {
      setStage('explainingBackground');
    } else {
      await recordIfAllowed(granted);
    }
  }

  async function answerBackground(isWanted: boolean): Promise<void> {
    preferences.setItem(BACKGROUND_EXPLAINED_KEY, 'true');
    await recordIfAllowed(isWanted ? await location.askAlways() : await location.access());
  }

  async function recordIfAllowed(granted: LocationAccess): Promise<void> {
    if (granted === 'always' || granted === 'whileInUse') {
      const notice = { title: t(`notification.title.${type}`), body: t('notification.body') };
      await recorder.start({ ...aim, type, notice });
    } else {
      setStage('choosing');
    }
  }

  async function showProgressOf(step: Promise<void>): Promise<void> {
    setIsBusy(true);
    await step.catch(() => setStage('failed'));
    setIsBusy(false);
    check();
  }

  return {
    access,
    stage,
    isBusy,
    checkAccess: check,
    start: () => showProgressOf(start()),
    answerBackground: (isWanted) => showProgressOf(answerBackground(isWanted)),
  };
}

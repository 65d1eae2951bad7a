import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useRecordingState } from '@/stores/recorder.store';

export function StartButton(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const recordingState = useRecordingState();
  if (recordingState !== null) return null;

  return (
    <Button
      label={t('start')}
      icon={Play}
      size="lg"
      onPress={() => navigation.navigate('Picker')}
    />
  );
}

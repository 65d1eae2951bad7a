import { useMutation } from '@tanstack/react-query';
import { typedCoordinatesSchema, type LatLng } from '@wayfellow/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { RenameSheet } from '@/components/RenameSheet';
import { useToasts } from '@/components/useToasts';
import type { PointPickerProps } from '@/device/views';
import { useWayfellow } from '@/stores/wayfellow.store';
import { findWhereabouts } from '../whereabouts';

interface HomePointFieldProps extends PointPickerProps {
  error?: string;
}

export function HomePointField({ point, error, onChange }: HomePointFieldProps): ReactNode {
  const { t } = useTranslation('groups');
  const { location, views } = useWayfellow().device;
  const toast = useToasts();
  const [isTyping, setIsTyping] = useState(false);
  // A new map opens close up on its point. The old one might be showing the whole world.
  const [mapKey, setMapKey] = useState(0);

  const locating = useMutation({
    async mutationFn() {
      if ((await location.access()) === 'unasked') await location.askWhileInUse();
      return findWhereabouts(location);
    },
    onSuccess: (found) => found.point && jumpTo(found.point),
    onError: toast.failure,
  });

  function jumpTo(target: LatLng): void {
    onChange(target);
    setMapKey((key) => key + 1);
  }

  return (
    <View className="gap-3">
      <Field label={t('home.label')} hint={t('home.hint')} error={error}>
        <View className="h-60 overflow-hidden rounded-3xl">
          <views.PointPicker key={mapKey} point={point} onChange={onChange} />
        </View>
      </Field>
      {locating.data?.point === null && <Notice tone="warning" message={t('home.notLocated')} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('home.locate')}
          isBusy={locating.isPending}
          onPress={locating.mutate}
          className="grow"
        />
        <Button
          variant="secondary"
          icon={Keyboard}
          label={t('home.type')}
          onPress={() => setIsTyping(true)}
          className="grow"
        />
      </View>
      <RenameSheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        title={t('home.label')}
        label={t('home.coordinates')}
        hint={t('home.coordinatesHint')}
        initialValue=""
        schema={typedCoordinatesSchema}
        onSave={(typed) => {
          locating.reset();
          jumpTo(typed);
        }}
      />
    </View>
  );
}

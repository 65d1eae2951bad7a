import { useThemeColor } from 'heroui-native/hooks';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Switch, View } from 'react-native';
import { Row } from '@/components/Row';
import { useAttempt } from '@/lib/useAttempt';
import { useCuesSwitch } from '@/stores/cues.store';

/** The whole row is the control, since the switch alone is too small for a thumb. */
export function CuesSetting(): ReactNode {
  const { t } = useTranslation('profile');
  const attempt = useAttempt();
  const { isOn, setOn } = useCuesSwitch();
  const [on, off, thumb] = useThemeColor(['accent', 'muted', 'accent-foreground']);
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => attempt(() => setOn(!isOn))}
      className="active:bg-default"
    >
      <Row
        icon={Volume2}
        title={t('cues.title')}
        detail={t('cues.detail')}
        trailing={
          <View aria-hidden pointerEvents="none">
            <Switch value={isOn} trackColor={{ true: on, false: off }} thumbColor={thumb} />
          </View>
        }
      />
    </Pressable>
  );
}

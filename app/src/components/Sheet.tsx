import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import { Portal, PortalHost } from 'heroui-native/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

const HOST_NAME = 'sheets';
const FADE_MS = 200;

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  description?: string;
}

interface SheetContentProps extends SheetProps {
  /** Turn it off when `onClose` may leave the sheet open, since a swipe can't be taken back. */
  isSwipeable?: boolean;
  children: ReactNode;
}

/** Where sheets are drawn: over the header and tab bar, inside the account and the navigator. */
export function SheetHost(): ReactNode {
  return <PortalHost name={HOST_NAME} />;
}

/** A bottom sheet as tall as its content, which is mounted only while it is open. */
export function Sheet(props: SheetContentProps): ReactNode {
  const name = useId();
  if (!props.isOpen) return null;

  return (
    <Portal hostName={HOST_NAME} name={name}>
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({
  onClose,
  title,
  description,
  isSwipeable = true,
  children,
}: SheetContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [overlay, separator] = useThemeColor(['overlay', 'separator']);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden onPress={() => onClose()} className="absolute inset-0 bg-backdrop" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" className="flex-1" style={{ marginTop: insets.top }}>
          <BottomSheet
            // As one accessible element, the sheet would hide its content from VoiceOver.
            accessible={false}
            enablePanDownToClose={isSwipeable}
            onClose={onClose}
            backgroundStyle={{
              backgroundColor: overlay,
              borderRadius: 0,
              borderTopLeftRadius: 32,
              borderTopRightRadius: 32,
            }}
            handleIndicatorStyle={{ backgroundColor: separator, width: 36 }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
                <View className="gap-1">
                  <View className="flex-row items-center gap-3">
                    <Text variant="section" role="heading" className="flex-1">
                      {title}
                    </Text>
                    <IconButton icon={X} label={t('close')} onPress={onClose} />
                  </View>
                  {description !== undefined && <Text variant="detail">{description}</Text>}
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

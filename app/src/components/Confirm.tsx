import { Dialog } from 'heroui-native/dialog';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { CONTROL_TEXT_SCALE, LIMITED_TEXT_SCALE, Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The confirming button is red unless told otherwise. */
  variant?: 'danger' | 'primary';
}

interface OpenQuestion extends Question {
  resolve(isConfirmed: boolean): void;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}

/** Asks before typed text is dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsaved.keepEditing'),
    });
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const confirm = useCallback<Confirm>((asked) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...asked, resolve }));
  }, []);

  function answer(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={question !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  question: Question;
  onAnswer(isConfirmed: boolean): void;
}

function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { title, message, confirmLabel, cancelLabel = t('cancel'), variant = 'danger' } = question;
  return (
    <Dialog isOpen onOpenChange={() => onAnswer(false)}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content isSwipeable={false} className="gap-2 rounded-4xl">
          <ScrollView style={{ maxHeight: height / 2 }} contentContainerClassName="gap-2 p-1 pb-3">
            <Dialog.Title maxFontSizeMultiplier={LIMITED_TEXT_SCALE} className="font-bold text-xl">
              {title}
            </Dialog.Title>
            <Text tone="muted" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
              {message}
            </Text>
          </ScrollView>
          <Button label={confirmLabel} variant={variant} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}

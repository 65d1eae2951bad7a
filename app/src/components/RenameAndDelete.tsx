import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderActions } from '@/layouts/HeaderActions';
import { useAttempt } from '@/lib/useAttempt';
import { useConfirm } from './Confirm';
import { IconButton } from './IconButton';
import { useToasts } from './useToasts';

interface RenameAndDeleteProps {
  deleteWords: { title: string; message: string; confirm: string; done: string };
  onRename(): void;
  onDelete(): void;
}

/** Two buttons in the screen's header. Delete asks first, and then leaves the screen. */
export function RenameAndDelete({
  deleteWords,
  onRename,
  onDelete,
}: RenameAndDeleteProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();

  async function askToDelete(): Promise<void> {
    const { title, message, confirm: confirmLabel, done } = deleteWords;
    if (!(await confirm({ title, message, confirmLabel }))) return;
    onDelete();
    navigation.goBack();
    toast.success(done);
  }

  return (
    <HeaderActions>
      <IconButton icon={Pencil} label={t('rename')} onPress={onRename} />
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('delete')}
        onPress={() => attempt(askToDelete)}
      />
    </HeaderActions>
  );
}

import { MAX_MESSAGE_LENGTH } from '@wayfellow/core';
import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useToneColor } from '@/components/tone';
import { useAttempt } from '@/lib/useAttempt';
import { useDraft } from '../hooks/useDraft';
import { AttachRouteButton } from './AttachRouteButton';
import { AttachmentCard } from './RouteCard';

const COUNT_DOWN_FROM = 100;

interface ComposerProps {
  groupId: string;
  onSent(): void;
}

export function Composer({ groupId, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const draft = useDraft(groupId);
  const attempt = useAttempt();
  const placeholderColor = useToneColor('muted');

  return (
    <View className="gap-2 px-3 py-2">
      {draft.attachment && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AttachmentCard {...draft.attachment} />
          </View>
          <IconButton icon={X} label={t('composer.detach')} onPress={() => draft.attach(null)} />
        </View>
      )}
      <LengthHint charactersLeft={draft.charactersLeft} />
      <View className="flex-row items-end gap-2">
        <AttachRouteButton onAttach={draft.attach} />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={placeholderColor}
          value={draft.text}
          onChangeText={draft.type}
          textAlignVertical="center"
          className={clsx(
            'max-h-32 min-h-11 flex-1 rounded-3xl border-2 bg-default px-3.5 py-2.5 font-normal text-[16px] text-foreground outline-0',
            draft.charactersLeft < 0 ? 'border-danger-ink' : 'border-transparent',
          )}
        />
        <Pressable
          role="button"
          aria-label={t('composer.send')}
          disabled={!draft.canSend}
          onPress={() => attempt(draft.send).then(onSent)}
          className={clsx(
            'size-11 items-center justify-center rounded-full active:opacity-80',
            draft.canSend ? 'bg-accent' : 'bg-default',
          )}
        >
          <Icon icon={ArrowUp} tone={draft.canSend ? 'onFill' : 'muted'} strokeWidth={2.5} />
        </Pressable>
      </View>
    </View>
  );
}

/** The input has no `maxLength`, which would cut pasted text short without a word. */
function LengthHint({ charactersLeft }: { charactersLeft: number }): ReactNode {
  const { t } = useTranslation('chat');
  if (charactersLeft > COUNT_DOWN_FROM) return null;

  const isOver = charactersLeft < 0;
  return (
    <Text
      variant="caption"
      tone={isOver ? 'danger' : 'muted'}
      aria-live="polite"
      className="px-1 text-right tabular-nums"
    >
      {isOver
        ? t('composer.over', { count: -charactersLeft, limit: MAX_MESSAGE_LENGTH })
        : t('composer.left', { count: charactersLeft })}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '@/components/choice';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useIsTallPhone } from '@/lib/useIsTallPhone';
import { FixedPage } from './FixedPage';

interface SegmentedPageProps<Value extends string> extends ChoiceProps<Value> {
  /** The tab bar says the same, so a short phone gives its room to the list. */
  title: string;
  children: ReactNode;
}

/** A tab that shows one of several lists. */
export function SegmentedPage<Value extends string>({
  title,
  children,
  ...segments
}: SegmentedPageProps<Value>): ReactNode {
  const isTallPhone = useIsTallPhone();
  return (
    <FixedPage>
      <View className="gap-3 px-4 pt-4 pb-1">
        {isTallPhone && (
          <Text variant="title" role="heading" className="px-1">
            {title}
          </Text>
        )}
        <Segments {...segments} />
      </View>
      {children}
    </FixedPage>
  );
}

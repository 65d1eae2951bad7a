import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHomeBarInset, type PageProps } from './page';
import { PageFooter } from './PageFooter';

/** A page with no padding or scrolling of its own, for a list or a map. */
export function FixedPage({ children, footer }: PageProps): ReactNode {
  const paddingBottom = useHomeBarInset();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom }}>
      <View className="flex-1">{children}</View>
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </View>
  );
}

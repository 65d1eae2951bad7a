import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { FixedPage } from './FixedPage';
import { PAGE_CONTENT, type PageProps } from './page';

interface ScrollPageProps extends PageProps {
  ref?: Ref<ScrollView>;
}

export function ScrollPage({ children, footer, ref }: ScrollPageProps): ReactNode {
  return (
    <FixedPage footer={footer}>
      <ScrollView ref={ref} contentContainerStyle={PAGE_CONTENT}>
        {children}
      </ScrollView>
    </FixedPage>
  );
}

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FixedPage } from './FixedPage';
import { PAGE_CONTENT, type PageProps } from './page';

export function ScrollPage({ children, footer }: PageProps): ReactNode {
  return (
    <FixedPage footer={footer}>
      <ScrollView contentContainerStyle={PAGE_CONTENT}>{children}</ScrollView>
    </FixedPage>
  );
}

import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { FixedPage } from './FixedPage';
import { PAGE_CONTENT, useHomeBarInset, type PageProps } from './page';
import { PageFooter } from './PageFooter';

const ROOM_FOR_FIELD_ERROR = 48;

/** A scrolling page whose footer rides on the keyboard, with the focused field above both. */
export function FormPage({ children, footer }: PageProps): ReactNode {
  const homeBarInset = useHomeBarInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FixedPage>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_FOR_FIELD_ERROR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBarInset }}>
          <PageFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </PageFooter>
        </KeyboardStickyView>
      ) : null}
    </FixedPage>
  );
}

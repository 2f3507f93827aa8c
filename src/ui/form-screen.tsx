import { useState, type ReactElement } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {
  ScreenColumn,
  ScreenFooter,
  ScreenFrame,
  SCROLL_CONTENT_STYLE,
  type ScreenProps,
} from './screen';
import { ScrollIntoViewContext, useScrollContainer } from './scroll-into-view';
import { spacing } from './tokens';

/** A `Screen` that keeps the focused field clear of the keyboard, and scrolls to a field's error. */
export function FormScreen({ header, footer, children }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollIntoView } =
    useScrollContainer<KeyboardAwareScrollViewRef>();
  const hasFooter = Boolean(footer);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        <ScreenColumn ref={contentRef} hasFooter={hasFooter}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </ScreenColumn>
      </KeyboardAwareScrollView>
      {hasFooter && <ScreenFooter onChangeHeight={setFooterHeight}>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

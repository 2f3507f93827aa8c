import { use, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';

import { ScrollIntoViewContext } from './scroll-into-view';
import { Text } from './text';
import type { Focusable } from './text-input';

interface FieldErrorProps {
  message?: string;
  style?: StyleProp<TextStyle>;
  /** Takes `field.ref` of a field without a text input, so that Save scrolls to its error. */
  ref?: Ref<Focusable>;
}

export function FieldError({ message, style, ref }: FieldErrorProps): ReactElement {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus(): void {
      if (viewRef.current) {
        scrollIntoView?.revealView(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {message !== undefined && (
        <Text role="alert" variant="secondary" color="danger" style={style}>
          {message}
        </Text>
      )}
    </View>
  );
}

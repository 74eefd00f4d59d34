import { useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** Room for the hint or error under a field. */
const INPUT_CLEARANCE = 40;

function revealFocusedInput(scrollView: ScrollView, scrollY: number): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
    input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
      const overflow =
        inputTop + inputHeight + INPUT_CLEARANCE - viewportTop - viewportHeight;
      if (overflow > 0) scrollView.scrollTo({ y: scrollY + overflow });
    }),
  );
}

/**
 * A `ScrollView` for content with text fields. `KeyboardAvoidingView` only shrinks it,
 * which can leave the focused field behind a footer, so this scrolls the field into view.
 */
export function InputScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const containsFocus = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current && containsFocus.current)
        revealFocusedInput(scrollViewRef.current, scrollY.current);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The number pads of iOS have no key that closes them.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollY.current = nativeEvent.contentOffset.y;
      }}
      onFocus={() => {
        containsFocus.current = true;
      }}
      onBlur={() => {
        containsFocus.current = false;
      }}
    />
  );
}

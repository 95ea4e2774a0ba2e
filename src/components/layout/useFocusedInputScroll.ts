import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the error or hint under the input. */
const BOTTOM_CLEARANCE = 40;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the scroll view, which
 * KeyboardAvoidingView does not do. The caller attaches `scrollRef` and reports each offset.
 */
export function useFocusedInputScroll(isEnabled: boolean) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewY, _width, viewHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_inputX, inputY, _inputWidth, inputHeight) => {
            const hiddenHeight = inputY + inputHeight + BOTTOM_CLEARANCE - (viewY + viewHeight);
            if (hiddenHeight > 0)
              scrollRef.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
          },
        );
      });
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function recordOffset(offset: number) {
    offsetRef.current = offset;
  }

  return { scrollRef, recordOffset };
}

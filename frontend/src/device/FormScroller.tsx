import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for a hint or an error under the field. */
const MARGIN = 32;

/** A scroller for fields. As the keyboard shrinks it, Android keeps the focused one in view, and iOS needs telling. */
export function FormScroller({ ref, ...rest }: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactElement {
  const own = useRef<ScrollView>(null);
  const scroller = ref ?? own;
  const content = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);

  function revealField(room: number): void {
    // A field that is not in this scroller cannot be measured against it.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - room);
      if (y > scrolled.current) scroller.current?.scrollTo({ y });
    });
  }

  const forIos: ScrollViewProps = {
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => revealField(nativeEvent.layout.height),
  };
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...(Platform.OS === 'ios' && forIos)} {...rest} />
  );
}

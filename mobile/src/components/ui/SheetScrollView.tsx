import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, TextInput, View, type ScrollView as NativeScrollView } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

// Leaves room above a focused input for its label.
const FOCUSED_INPUT_MARGIN = 32;

/** The keyboard shortens a sheet, and iOS does not then scroll its focused input into view. */
export function SheetScrollView({ className, children }: PropsWithChildren<{ className: string }>) {
  const scrollRef = useRef<NativeScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 1 }}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}

import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

/** Leaves room for a field's label above the focused input. */
const FOCUSED_INPUT_MARGIN = 48;

/** Scrolls to the focused input once the keyboard has shortened the sheet, which iOS does not do itself. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const content = scrollRef.current?.getInnerViewRef();
      if (!content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top) => {
        scrollRef.current?.scrollTo({ y: top - FOCUSED_INPUT_MARGIN });
      });
    });
    return () => {
      subscription.remove();
    };
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName="gap-3 px-5 pb-4 pt-1"
    >
      {children}
    </ScrollView>
  );
}

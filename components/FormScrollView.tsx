import { createContext, type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

const FIELD_MARGIN = 12;

/** A text field reports its view when it gains focus or grows, and null when it loses focus. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/**
 * Keeps the focused field visible. The keyboard resizes this view through an ancestor, so that the
 * form's buttons stay above it; KeyboardAwareScrollView would add the keyboard's height again.
 */
export default function FormScrollView({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  function revealFocusedField(): void {
    if (contentRef.current) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffsetY = top + height + FIELD_MARGIN - viewport.height;
        scrollViewRef.current?.scrollTo({
          y: Math.max(Math.min(viewport.offsetY, top), minOffsetY),
          animated: false,
        });
      });
    }
  }

  function setFocusedField(field: View | null): void {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      {...scrollViewProps}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

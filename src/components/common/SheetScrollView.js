import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme';

/** The space for the error or hint below the focused field. */
const FOCUSED_FIELD_MARGIN = 32;

/**
 * The scrolling content of a `Sheet`. It scrolls the focused field into view once the keyboard has
 * shrunk it. `KeyboardScrollView` cannot: it measures the field before the sheet rises.
 */
export function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const focusedInputTag = useKeyboardState(({ isVisible, target }) => (isVisible ? target : null));

  useEffect(() => {
    if (focusedInputTag === null || viewportHeight === 0) return;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    // The callback does not run for an input outside this sheet.
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FOCUSED_FIELD_MARGIN - viewportHeight;
      if (scrollOffsetRef.current < minOffset) scrollViewRef.current.scrollTo({ y: minOffset });
    });
  }, [focusedInputTag, viewportHeight]);

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter },
});

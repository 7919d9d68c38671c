import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import {clampValue} from '../../models/numeric-range';
import {PAGE_PADDING} from '../../stylesheets/metrics';

type ScrollIntoView = (view: Pick<HostInstance, 'measureLayout'>) => void;

/** Leaves room for the label above an input and the error below it. */
const SCROLL_MARGIN = 56;

const ScrollContext = createContext<ScrollIntoView>(() => {
  throw new Error(
    'useScrollIntoView needs a PageScrollView above this component',
  );
});

const ViewportContext = createContext<{modalCount: number} | null>(null);

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: 20, padding: PAGE_PADDING},
});

/** Returns a function that scrolls the enclosing page until a view is visible. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollContext);
}

/**
 * For a modal: stops the enclosing page, if any, from scrolling to the focused
 * input. `measureLayout` would give it a position relative to the modal.
 */
export function useScrollSuspension(): void {
  const viewport = useContext(ViewportContext);
  useEffect(() => {
    if (viewport) {
      viewport.modalCount += 1;
      return () => {
        viewport.modalCount -= 1;
      };
    }
  }, [viewport]);
}

/** A page's padded content. It keeps the focused input above the keyboard. */
export function PageScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0, modalCount: 0}).current;

  const scrollIntoView = useCallback<ScrollIntoView>(
    view => {
      if (!contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + SCROLL_MARGIN - viewport.height;
        const maxOffset = top - SCROLL_MARGIN;
        const offset = clampValue(viewport.offset, minOffset, maxOffset);
        scrollViewRef.current?.scrollTo({
          y: Math.max(offset, 0),
          animated: false,
        });
      });
    },
    [viewport],
  );

  const scrollToFocusedInput = useCallback(() => {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (input && viewport.modalCount === 0) {
      scrollIntoView(input);
    }
  }, [scrollIntoView, viewport]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        viewport.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.height = event.nativeEvent.layout.height;
        // On Android the page shrinks after keyboardDidShow; on iOS, before it.
        scrollToFocusedInput();
      }}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContext value={scrollIntoView}>
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </ScrollContext>
      </View>
    </ScrollView>
  );
}

import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from './tokens';

/** Space kept above a target, so that the field that an error belongs to is visible too. */
const TOP_MARGIN = 140;

const ScrollAreaContext = createContext<{
  scrollToView: (view: View) => void;
  setFocusedView: (view: View | null) => void;
  submitCount: number;
} | null>(null);

interface ScrollAreaProps extends PropsWithChildren {
  /** Increment to scroll to the first field error again. */
  submitCount?: number;
  contentStyle: StyleProp<ViewStyle>;
}

export function ScrollArea({ submitCount = 0, contentStyle, children }: ScrollAreaProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const isScrollPending = useRef(false);
  const focusedView = useRef<View | null>(null);

  // Effects run in document order, so the topmost of several simultaneous targets wins.
  const scrollToView = useCallback((view: View) => {
    if (isScrollPending.current || viewport.current.height === 0) return;
    isScrollPending.current = true;
    requestAnimationFrame(() => {
      isScrollPending.current = false;
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        // The top of a target that is taller than the viewport stays visible.
        const minOffset = Math.min(top, top + height + SPACING.md - viewport.current.height);
        const maxOffset = top - TOP_MARGIN;
        const y = Math.max(0, minOffset, Math.min(viewport.current.offset, maxOffset));
        scrollRef.current?.scrollTo({ y });
      });
    });
  }, []);
  const setFocusedView = useCallback((view: View | null) => {
    focusedView.current = view;
  }, []);
  const context = useMemo(
    () => ({ scrollToView, setFocusedView, submitCount }),
    [scrollToView, setFocusedView, submitCount],
  );

  return (
    <ScrollView
      ref={scrollRef}
      // Lets a keyboard scroll content that has no focusable element.
      {...Platform.select({ web: { tabIndex: 0 as const } })}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        // On the web, a screen in the background has no size.
        if (nativeEvent.layout.height === 0) return;
        viewport.current.height = nativeEvent.layout.height;
        // iOS does not scroll to the focused field when the keyboard shrinks this view.
        if (focusedView.current) scrollToView(focusedView.current);
      }}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <ScrollAreaContext value={context}>{children}</ScrollAreaContext>
      </View>
    </ScrollView>
  );
}

/** Returns a setter for the view to keep visible above the keyboard, if inside a `ScrollArea`. */
export const useSetFocusedView = () => useContext(ScrollAreaContext)?.setFocusedView;

export const useSubmitCount = () => useContext(ScrollAreaContext)?.submitCount;

/** Scrolls into view on mount, and whenever `trigger` changes. */
export function ScrollTarget({
  trigger,
  children,
}: PropsWithChildren<{ trigger?: string | number }>) {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollAreaContext)?.scrollToView;
  useEffect(() => {
    if (viewRef.current) scrollToView?.(viewRef.current);
  }, [scrollToView, trigger]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.target}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, target: { gap: SPACING.sm } });

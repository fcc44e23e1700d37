import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';
import { useLayoutMetrics } from './useLayoutMetrics';

export interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** Pinned between the header and the content. */
  banner?: ReactNode;
  /** The main actions, pinned below the content where the window is tall enough. */
  footer?: ReactNode;
  /** Set to false where `children` scroll by themselves, as a list does. */
  scrollable?: boolean;
  /** Increment to scroll to the first field error. */
  submitCount?: number;
}

/** Owns the top and side insets, keyboard avoidance and scrolling. */
export function Screen({
  banner,
  footer,
  scrollable = true,
  submitCount,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayoutMetrics();
  const isFooterPinned = !isShort || !scrollable;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      {banner}
      {scrollable ? (
        <ScrollArea
          submitCount={submitCount}
          contentStyle={[layoutStyles.contentColumn, styles.content]}
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollArea>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      {isFooterPinned && footer && (
        <View style={[layoutStyles.contentColumn, styles.footer]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Keeps `children` above the home indicator on a screen that has no tab bar. */
export function BottomSafeArea({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingBottom: insets.bottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));

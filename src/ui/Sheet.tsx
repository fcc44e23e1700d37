import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Column } from './layout';
import { ScreenFocusContext } from './screenFocus';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useLayoutMetrics } from './useLayoutMetrics';

interface SheetModalProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A backdrop tap then hides the keyboard instead of discarding the input. */
  hasInput?: boolean;
}

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
}

/** A modal bottom sheet, centered on tablets. It is open for as long as it is mounted. */
export function Sheet({
  title,
  footer,
  onClose,
  hasInput,
  children,
}: SheetModalProps & SheetPanelProps) {
  return (
    <SheetModal title={title} onClose={onClose} hasInput={hasInput}>
      <SheetPanel title={title} footer={footer}>
        {children}
      </SheetPanel>
    </SheetModal>
  );
}

/** The modal part of `Sheet`, for a flow that shows several `SheetPanel`s in turn. */
export function SheetModal({ title, onClose, hasInput, children }: SheetModalProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayoutMetrics();
  // A modal would otherwise cover the screen that a link or notification opens.
  const isScreenFocused = useContext(ScreenFocusContext);
  return (
    <Modal
      aria-label={title}
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // react-native-web traps focus and sets role="dialog" only after the animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isWide && styles.centered, { paddingTop: insets.top + SPACING.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => (hasInput ? Keyboard.dismiss() : onClose())}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isWide ? styles.floating : { paddingBottom: insets.bottom }]}
        >
          {children}
        </View>
        <DoubleTapGuard />
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetPanel({ title, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const { isShort } = useLayoutMetrics();
  const actions = <Column>{footer}</Column>;
  return (
    <>
      <ScrollArea contentStyle={styles.content}>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        {children}
        {isShort && actions}
      </ScrollArea>
      {!isShort && <View style={styles.footer}>{actions}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  floating: { width: 480, marginBottom: SPACING.lg, borderRadius: RADIUS.sheet, borderWidth: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

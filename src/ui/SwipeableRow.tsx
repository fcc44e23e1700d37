import { useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

export type SwipeableRowProps = PropsWithChildren<{ onSwipe: () => void }>;

/** Calls `onSwipe` after a left swipe. `children` must offer the same action as a button. */
export default function SwipeableRow({ onSwipe, children }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  function handleOpen() {
    swipeableRef.current?.close();
    onSwipe();
  }
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash" color="background" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
}));

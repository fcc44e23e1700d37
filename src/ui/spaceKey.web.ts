import type { KeyboardEvent } from 'react';

/** react-native-web handles the space key only for role="button"; a radio needs it too. */
export const getSpaceKeyProps = (onPress: () => void): object => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

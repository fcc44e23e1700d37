/** Phones activate a focused control with the space key natively. */
export const getSpaceKeyProps = (_onPress: () => void): object => ({});

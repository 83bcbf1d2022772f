/** A phone's own keyboard support presses any control. */
export const pressOnSpace = (_role: string | undefined, _onPress: () => void): object => ({});

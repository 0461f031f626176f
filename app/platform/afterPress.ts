/** For a change of layout when a field is left. On a phone a tap that has begun stays with its control. */
export const afterPress = (action: () => void): void => action();

import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the window's bottom the keyboard covers. */
export const useKeyboardOverlap = () => useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

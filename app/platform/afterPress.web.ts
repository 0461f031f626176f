let isPressing = false;

addEventListener(
  'mousedown',
  () => {
    isPressing = true;
    setTimeout(() => (isPressing = false));
  },
  true,
);

/** A browser leaves a field as a click begins, and loses the click if its target moves before it ends. */
export function afterPress(action: () => void): void {
  if (isPressing) addEventListener('mouseup', () => setTimeout(action), { capture: true, once: true });
  else action();
}

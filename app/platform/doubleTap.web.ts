import { isSecondTap, type DoubleTapGuard, type Tap } from './taps';

let last: (Tap & { element: HTMLElement; testID?: string }) | undefined;
let touchDown: Tap | undefined;
let stray = false;

const tapOf = ({ clientX, clientY, timeStamp }: MouseEvent): Tap => ({
  x: clientX,
  y: clientY,
  time: timeStamp,
});

/** The browser counts a mouse's clicks itself, so two separate ones stay two however close they are. */
function isStray(event: MouseEvent): boolean {
  if (!last) return false;
  const isSame = last.element.contains(event.target as Node) && last.element.dataset.testid === last.testID;
  return !isSame && (touchDown ? isSecondTap(last, touchDown) : event.detail > 1);
}

// On the window, so that fields and the browser's own pickers are covered too.
addEventListener(
  'pointerdown',
  (event) => (touchDown = event.pointerType === 'touch' ? tapOf(event) : undefined),
  true,
);
addEventListener(
  'mousedown',
  (event) => {
    stray = isStray(event);
    if (stray) event.preventDefault();
    else last = undefined;
  },
  true,
);
addEventListener(
  'click',
  (event) => {
    // A keyboard's or screen reader's click has no count.
    if (!stray || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
    last &&= { ...last, ...tapOf(event) };
  },
  true,
);

export const doubleTapGuard: DoubleTapGuard = {
  touch() {},
  accept(event, _control, testID) {
    const click: unknown = event?.nativeEvent;
    const element: unknown = event?.currentTarget;
    if (click instanceof MouseEvent && element instanceof HTMLElement)
      last = { ...tapOf(click), element, testID };
    return true;
  },
};

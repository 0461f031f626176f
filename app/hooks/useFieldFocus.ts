import { useRef, useState } from 'react';

import { afterPress } from '@/platform/afterPress';

/** For what shows only once a field is left. It waits for the tap that left the field, whose target it might move. */
export function useFieldFocus() {
  const [focused, setFocused] = useState(false);
  const hasFocus = useRef(false);
  const handlers = {
    onFocus() {
      hasFocus.current = true;
      setFocused(true);
    },
    onBlur() {
      hasFocus.current = false;
      afterPress(() => setFocused(hasFocus.current));
    },
  };
  return [focused, handlers] as const;
}

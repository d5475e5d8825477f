import { type ReactElement, type ReactNode, useEffect } from 'react';
import { DragScrollPropsContext } from '../src/shared/components/DragList';

/** Without `enabled: false`, the scroll view's gesture handler takes the pointer from a drag. */
const SCROLL_PROPS = { enabled: false, testID: 'drag-list' };
const LIST_SELECTOR = `[data-testid='${SCROLL_PROPS.testID}']`;

/** react-native-web subtracts a positioned scroll view's offset from its rows; phones do not. */
const LIST_CSS = `#root ${LIST_SELECTOR} { position: static; transform: none; }`;

/** The browser would otherwise cancel the pointer of a touch drag in order to scroll. */
function preventScrollDuringDrag(event: TouchEvent): void {
  const list = (event.target as Element).closest(LIST_SELECTOR);
  if (list && getComputedStyle(list).overflowY === 'hidden') {
    event.preventDefault();
  }
}

/** Makes every DragList behave in a browser as it does on a phone. */
export function BrowserDragProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
    return () => document.removeEventListener('touchmove', preventScrollDuringDrag);
  }, []);

  return (
    <DragScrollPropsContext value={SCROLL_PROPS}>
      <style>{LIST_CSS}</style>
      {children}
    </DragScrollPropsContext>
  );
}

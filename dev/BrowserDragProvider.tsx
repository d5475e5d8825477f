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
  if (list && getComputedStyle(list).overflow === 'hidden') {
    event.preventDefault();
  }
}

/**
 * react-native-web calls onLayout when a row resizes, but not when it moves. An invisible change
 * of the list's width makes every row report its position.
 */
function remeasureRows(mutations: MutationRecord[]): void {
  const lists = mutations.map(({ target }) => (target as Element).closest(LIST_SELECTOR));
  for (const list of new Set(lists)) {
    if (list instanceof HTMLElement) {
      const paddingPx = parseFloat(list.style.paddingRight || '0');
      list.style.paddingRight = `${(paddingPx + 1 / 32) % (1 / 4)}px`;
    }
  }
}

/** Makes every DragList behave in a browser as it does on a phone. */
export function BrowserDragProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
    const observer = new MutationObserver(remeasureRows);
    observer.observe(document.body, { childList: true, subtree: true });
    return () => {
      document.removeEventListener('touchmove', preventScrollDuringDrag);
      observer.disconnect();
    };
  }, []);

  return (
    <DragScrollPropsContext value={SCROLL_PROPS}>
      <style>{LIST_CSS}</style>
      {children}
    </DragScrollPropsContext>
  );
}

import { useEffect, type RefObject } from 'react';

/** Not `inert`, a change of which has the browser style and paint all that is in the view again. */
export function useOutOfTabOrder(view: RefObject<HTMLElement | null>, isOut: boolean): void {
  useEffect(() => {
    const element = view.current;
    if (!isOut || !element) return;
    const taken: HTMLElement[] = [];
    const takeOut = (): void =>
      element.querySelectorAll<HTMLElement>('[tabindex="0"]').forEach((control) => {
        if (control === document.activeElement) control.blur();
        control.tabIndex = -1;
        taken.push(control);
      });
    takeOut();
    const newcomers = new MutationObserver(takeOut);
    newcomers.observe(element, { childList: true, subtree: true });
    return () => {
      newcomers.disconnect();
      for (const control of taken) control.tabIndex = 0;
    };
  }, [view, isOut]);
}

import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { FOLLOW, SWIPE_STARTS, wayOf, type SwipeAreaProps } from './swipe';

const FILL: CSSProperties = { display: 'flex', flex: 1, minWidth: 0 };
// On every element, since a browser looks for `touch-action` only as far up as the nearest scroller.
const RULES = `
  [data-swipes] { -webkit-user-select: none; user-select: none }
  [data-swipes] :not(textarea:focus) { touch-action: pan-y pinch-zoom }`;

/**
 * Pointer events in place of the gesture handler, whose web build brings the animation library
 * with it and measures the page on every touch.
 */
export function SwipeArea({ isEnabled, onSwipe, children }: SwipeAreaProps): ReactElement {
  const start = useRef<{ x: number; y: number }>(null);
  const isSwiping = useRef(false);

  function begin(event: PointerEvent<HTMLElement>): void {
    if (!event.isPrimary) return;
    const target = event.target as HTMLElement;
    const selectsText = target.matches(
      event.pointerType === 'mouse' ? 'textarea' : 'textarea:focus',
    );
    // React also brings the events of a sheet that a child has opened.
    const isOnScreen = event.currentTarget.contains(target);
    const canSwipe = isEnabled && event.button === 0 && isOnScreen && !selectsText;
    start.current = canSwipe ? { x: event.clientX, y: event.clientY } : null;
    isSwiping.current = false;
  }

  function follow(event: PointerEvent<HTMLElement>): void {
    if (!start.current || !event.isPrimary || event.buttons === 0) return;
    const across = event.clientX - start.current.x;
    if (!isSwiping.current && Math.abs(across) < SWIPE_STARTS) return;
    isSwiping.current = true;
    // The click that ends a mouse drag now goes to this element, and not to the chip.
    event.currentTarget.setPointerCapture(event.pointerId);
    event.currentTarget.style.transform = `translateX(${across * FOLLOW}px)`;
  }

  function end(event: PointerEvent<HTMLElement>): void {
    const from = start.current;
    if (!from || !event.isPrimary) return;
    start.current = null;
    if (!isSwiping.current) return;
    event.currentTarget.style.transform = '';
    const way = event.type === 'pointerup' && wayOf(event.clientX - from.x, event.clientY - from.y);
    if (way) onSwipe(way);
  }

  return (
    <div
      style={FILL}
      data-swipes={isEnabled ? '' : undefined}
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={end}
      onPointerCancel={end}
    >
      <style>{RULES}</style>
      {children}
    </div>
  );
}

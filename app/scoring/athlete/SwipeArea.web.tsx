import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { FOLLOW, SWIPE_STARTS, wayOf, type SwipeAreaProps } from './swipe';

const STYLE: CSSProperties = { touchAction: 'pan-y pinch-zoom', userSelect: 'none' };

/**
 * Pointer events in place of the gesture handler, whose web build brings the animation library
 * with it and measures the page on every touch.
 */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const start = useRef<{ x: number; y: number }>(null);
  const isSwiping = useRef(false);

  function begin({ isPrimary, button, clientX, clientY }: PointerEvent): void {
    if (!isPrimary || button !== 0) return;
    start.current = { x: clientX, y: clientY };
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
      style={STYLE}
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  );
}

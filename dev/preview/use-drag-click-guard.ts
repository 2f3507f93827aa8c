import { useRef, type DOMAttributes } from 'react';

const MAX_TAP_DISTANCE = 12;

/** A phone ends a swipe without a tap. A mouse still clicks, so these handlers drop that click. */
export function useDragClickGuard(): DOMAttributes<HTMLElement> {
  const startXRef = useRef(0);

  return {
    onPointerDownCapture(event): void {
      startXRef.current = event.clientX;
    },
    onClickCapture(event): void {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startXRef.current) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
  };
}

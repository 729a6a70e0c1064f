import { useRef, type ReactNode } from 'react';

const DRAG_FROM_PX = 10;

/** A drag with a mouse ends in a click, which must not open the row that was dragged. */
export function NoPressAfterDrag({ children }: { children: ReactNode }) {
  const downX = useRef(0);
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column' }}
      onPointerDownCapture={(event) => (downX.current = event.clientX)}
      onClickCapture={(event) => {
        const isByPointer = event.detail > 0;
        if (isByPointer && Math.abs(event.clientX - downX.current) > DRAG_FROM_PX)
          event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}

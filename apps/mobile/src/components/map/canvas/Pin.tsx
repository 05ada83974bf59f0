import clsx from 'clsx';
import { type PointerEvent, type ReactNode, useRef, useState } from 'react';

interface Props {
  label: string;
  onSlide(dx: number, dy: number): void;
  onDrop(): void;
}

/** The draggable pin. Its tip is the middle of its bottom edge. */
export function Pin({ label, onSlide, onDrop }: Props): ReactNode {
  const [held, setHeld] = useState(false);
  const last = useRef({ x: 0, y: 0 });

  const grab = (event: PointerEvent): void => {
    event.currentTarget.setPointerCapture(event.pointerId);
    last.current = { x: event.clientX, y: event.clientY };
    setHeld(true);
  };
  const drag = ({ clientX: x, clientY: y }: PointerEvent): void => {
    onSlide(x - last.current.x, y - last.current.y);
    last.current = { x, y };
  };
  const release = (): void => {
    setHeld(false);
    onDrop();
  };

  return (
    <div
      role="img"
      aria-label={label}
      className={clsx('map-pin', { held })}
      onPointerDown={grab}
      onPointerMove={held ? drag : undefined}
      onLostPointerCapture={release}
    >
      <svg viewBox="0 0 44 52" aria-hidden>
        <path d="M22 51C15 41 7 33 7 23a15 15 0 0 1 30 0c0 10-8 18-15 28z" />
        <circle cx="22" cy="23" r="4.5" />
      </svg>
    </div>
  );
}

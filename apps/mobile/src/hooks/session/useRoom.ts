import { useEffect, useRef } from 'react';

import { joinRoom, onSocketEvent } from '@/api/realtime';

/**
 * Joins a room while the screen is mounted, and handles its events. An event carries no room name, so check
 * the payload's id. A `connect` handler runs after each reconnection. With no name, it does nothing.
 */
export function useRoom(
  name: string | null | undefined,
  handlers: Record<string, (payload: never) => void>,
): void {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const events = Object.keys(handlers).join(' ');
  useEffect(() => {
    if (!name) return;
    const stops = events
      .split(' ')
      .map((event) => onSocketEvent(event, (payload) => latest.current[event]?.(payload)));
    stops.push(joinRoom(name));
    return () => stops.forEach((stop) => stop());
  }, [name, events]);
}

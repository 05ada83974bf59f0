import { useEffect } from 'react';

import { joinRoom, onSocketEvent } from '@/api/realtime';
import { useEvent } from '@/hooks/ui/useEvent';

/**
 * Joins a room while the screen is mounted, and handles its events. An event carries no room name, so check
 * the payload's id. A `connect` handler runs after each reconnection. With no name, it does nothing.
 */
export function useRoom(
  name: string | null | undefined,
  handlers: Record<string, (payload: never) => void>,
): void {
  const handle = useEvent((event: string, payload: never) => handlers[event]?.(payload));
  const events = Object.keys(handlers).join(' ');
  useEffect(() => {
    if (!name) return;
    const stops = events.split(' ').map((event) => onSocketEvent(event, (payload) => handle(event, payload)));
    stops.push(joinRoom(name));
    return () => stops.forEach((stop) => stop());
  }, [name, events, handle]);
}

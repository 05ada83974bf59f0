import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { asRelayPool } from './database/relay';

/** Messages between the servers that share a database. Modules add their own by augmenting this. */
export interface Signals {
  /** A member's id: what is cached of her or of her sign-ins is stale. */
  memberChanged: string;
  /** Raised on one server only: it hears the others again, and may have missed their signals. */
  relayResumed: undefined;
}

export interface Realtime {
  io: Server;
  /** Sends an event to a room's sockets on every server. */
  emit(room: string, event: string, payload: unknown): void;
  isConnectedHere(memberId: string): boolean;
  /** Closes a room's sockets on every server. */
  disconnect(room: string): void;
  /** Tells every server, this one first. */
  signal<Name extends keyof Signals>(name: Name, payload: Signals[Name]): void;
  onSignal<Name extends keyof Signals>(name: Name, listener: (payload: Signals[Name]) => void): void;
}

export const memberRoom = (memberId: string): string => `member:${memberId}`;
export const signInRoom = (signInId: string): string => `signIn:${signInId}`;

const MAX_FRAME_BYTES = 4096;

/** With a pool, rooms and signals span every server on that PostgreSQL database. */
export function createRealtime(pool: Pool | null, log: Logger): Realtime {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES });
  const signals = new EventEmitter();
  if (pool)
    io.adapter(
      createAdapter(
        asRelayPool(pool, () => signals.emit('relayResumed')),
        { errorHandler: (err) => log.warn({ err }, 'Socket relay failed') },
      ),
    );
  io.on('signal', (name: string, payload: unknown) => signals.emit(name, payload));
  return {
    io,
    emit: (room, event, payload) => io.to(room).emit(event, payload),
    isConnectedHere: (memberId) => io.sockets.adapter.rooms.has(memberRoom(memberId)),
    disconnect: (room) => io.in(room).disconnectSockets(true),
    signal(name, payload) {
      signals.emit(name, payload);
      if (pool) io.serverSideEmit('signal', name, payload);
    },
    onSignal: (name, listener) => signals.on(name, listener),
  };
}

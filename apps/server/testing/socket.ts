import { io, type Socket } from 'socket.io-client';
import type { Json } from './client';

export interface TestSocket {
  socket: Socket;
  /** Every event received so far. */
  frames: { event: string; payload: Json }[];
  /** The first payload of this event that `next` has not given yet, waiting for it if need be. */
  next(event: string): Promise<Json>;
  /** Resolves to whether the server let the socket in. */
  join(room: string): Promise<boolean>;
  close(): void;
}

export async function connectSocket(url: string, token: string): Promise<TestSocket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const frames: TestSocket['frames'] = [];
  const given = new Set<object>();
  socket.onAny((event: string, payload: Json) => frames.push({ event, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  async function next(event: string): Promise<Json> {
    const frame = frames.find((candidate) => candidate.event === event && !given.has(candidate));
    if (!frame) return new Promise((resolve) => socket.once(event, resolve)).then(() => next(event));
    given.add(frame);
    return frame.payload;
  }

  return {
    socket,
    frames,
    next,
    join: (room) => socket.emitWithAck('room:join', room),
    close: () => socket.close(),
  };
}

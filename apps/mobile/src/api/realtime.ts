import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { serverUrl } from '@/config/server';

import type { Tokens } from './tokens';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

type Listener = (payload: never) => void;

const listeners = new Set<{ event: string; listener: Listener }>();
/** One entry per screen that wants a room, so a room is left only when its last screen goes. */
const memberships = new Set<{ room: string }>();
let socket: Socket | undefined;

const wantedRooms = (): Set<string> => new Set([...memberships].map(({ room }) => room));

function dispatch(event: string, payload?: unknown): void {
  for (const entry of [...listeners]) if (entry.event === event) entry.listener(payload as never);
}

/** Listens for a server event, or for `connect`, across reconnections. Returns the function that stops it. */
export function onSocketEvent(event: string, listener: Listener): () => void {
  const entry = { event, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

/** Stays in a room, across reconnections, until the returned function is called. */
export function joinRoom(room: string): () => void {
  const membership = { room };
  if (socket?.connected && !wantedRooms().has(room)) socket.emit('room:join', room);
  memberships.add(membership);
  return () => {
    memberships.delete(membership);
    if (socket?.connected && !wantedRooms().has(room)) socket.emit('room:leave', room);
  };
}

/** Connects with a fresh token each time. socket.io retries a lost link by itself, but never a refusal. */
function keepConnected(link: Socket, tokens: Tokens): () => void {
  let offered: string | undefined;
  let refused: string | undefined;
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryAfterRefusal(): void {
    if (link.active) return;
    refused = offered;
    clearTimeout(timer);
    timer = setTimeout(() => link.connect(), Math.min(FIRST_RETRY_MS * 2 ** refusals++, LONGEST_RETRY_MS));
  }

  /** Skips the backoff when the app returns to the foreground or the network comes back. */
  function reconnectNow(ready: boolean): void {
    if (ready && !link.connected) link.disconnect().connect();
  }

  link.auth = async (answer) => {
    offered = await tokens.access(refused).catch(() => undefined);
    answer({ token: offered });
  };
  link.on('connect', () => (refusals = 0));
  link.on('connect_error', retryAfterRefusal);
  link.on('disconnect', retryAfterRefusal);
  const stops = [focusManager.subscribe(reconnectNow), onlineManager.subscribe(reconnectNow)];
  link.connect();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    link.off().disconnect();
  };
}

/** Opens the member's socket until the returned function is called. */
export function openSocket(tokens: Tokens): () => void {
  const link = io(serverUrl(), {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });
  socket = link;
  link.onAny(dispatch);
  link.on('connect', () => {
    wantedRooms().forEach((room) => link.emit('room:join', room));
    dispatch('connect');
  });
  return keepConnected(link, tokens);
}

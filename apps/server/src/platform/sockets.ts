import { recordId } from '@community/domain/core';
import type { Socket } from 'socket.io';
import type { Context } from './context';
import { runHooks } from './feature';
import { memberRoom, signInRoom } from './realtime';
import type { Authenticate, Viewer } from './viewer';

const MAX_ROOMS = 40;
const MAX_JOINS_UNDER_WAY = 40;

/** Screens' rooms are named `<name>:<record id>`, and the module that owns the name decides who may join. */
async function mayJoin(ctx: Context, viewer: Viewer, room: string): Promise<boolean> {
  const [name = '', id] = room.split(':');
  const guard = ctx.features.find(({ rooms = {} }) => Object.hasOwn(rooms, name))?.rooms?.[name];
  const parsed = recordId.safeParse(id);
  return parsed.success && guard !== undefined && guard(ctx, viewer, parsed.data);
}

function serveRooms(ctx: Context, socket: Socket, viewer: Viewer): void {
  const wanted = new Set<string>();
  let underWay = 0;
  socket.on('room:join', async (room: unknown, answer: unknown) => {
    let allowed = false;
    if (typeof room === 'string' && wanted.size < MAX_ROOMS && underWay < MAX_JOINS_UNDER_WAY) {
      wanted.add(room);
      underWay += 1;
      allowed = await mayJoin(ctx, viewer, room).catch(() => false);
      underWay -= 1;
      if (allowed && wanted.has(room)) await socket.join(room);
      else wanted.delete(room);
    }
    if (typeof answer === 'function') answer(allowed);
  });
  socket.on('room:leave', (room: string) => {
    if (wanted.delete(room)) void socket.leave(room);
  });
}

/** A phone that loses its signal closes nothing. Its last pong answers for all that was sent before that ping. */
function watchLink(ctx: Context, socket: Socket, viewer: Viewer): void {
  let [pingedAt, heardUntil] = [ctx.now(), ctx.now()];
  socket.conn.on('packetCreate', ({ type }) => type === 'ping' && (pingedAt = ctx.now()));
  socket.conn.on('heartbeat', () => (heardUntil = pingedAt));
  socket.on('disconnect', (reason) => {
    if (reason !== 'ping timeout') return;
    runHooks(ctx, (feature) => feature.onLinkLost?.(ctx, viewer.id, heardUntil)).catch((err) =>
      ctx.log.warn({ err }, 'A lost link was not made up for'),
    );
  });
}

/** Admits sockets by access token. A refused handshake says `unauthorized`, or `unavailable` if it is worth repeating. */
export function acceptSockets(ctx: Context, authenticate: Authenticate): void {
  ctx.realtime.io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    authenticate(typeof token === 'string' ? token : '').then(
      (viewer) => {
        socket.data = viewer;
        next(viewer ? undefined : new Error('unauthorized'));
      },
      () => next(new Error('unavailable')),
    );
  });
  ctx.realtime.io.on('connection', (socket) => {
    const viewer: Viewer = socket.data;
    void socket.join([memberRoom(viewer.id), signInRoom(viewer.signInId)]);
    serveRooms(ctx, socket, viewer);
    watchLink(ctx, socket, viewer);
    runHooks(ctx, (feature) => feature.onConnect?.(ctx, viewer)).catch((err) =>
      ctx.log.warn({ err }, 'Catching up failed'),
    );
  });
}

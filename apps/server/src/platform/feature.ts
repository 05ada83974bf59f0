import type { AlertDetails, AlertKind } from '@community/domain/alerts';
import type { SearchType } from '@community/domain/search';
import type { Migration } from 'kysely';
import type { z } from 'zod';
import type { Context } from './context';
import type { Api } from './http/api';
import type { Limit } from './limits';
import type { Keyed, Window } from './paging';
import type { Viewer } from './viewer';

/** One type of result in `GET /search`. */
export interface SearchSource<Filters = unknown, Key = unknown, Item = unknown> {
  type: Exclude<SearchType, 'all'>;
  /** `sharedFilters`, extended with this type's own. */
  filters: z.ZodObject & z.ZodType<Filters>;
  /** A result, with its literal `type` and its `id`. */
  item: z.ZodObject & z.ZodType<Item>;
  /** A result's place in the order, as a cursor holds it. */
  key: z.ZodType<Key>;
  /** Spent for each page. */
  limit?: Limit;
  find(ctx: Context, viewer: Viewer, filters: Filters, window: Window<Key>): Promise<Keyed<Item, Key>[]>;
  /** The same results as JSON text, from a source whose items passed through `item` when they were stored. */
  findJson?(
    ctx: Context,
    viewer: Viewer,
    filters: Filters,
    window: Window<Key>,
  ): Promise<Keyed<string, Key>[]>;
}

/** A kind of record that members can report. */
export interface Reportable {
  type: NonNullable<AlertDetails['targetType']>;
  /** What a moderator reads, hidden or not; null if the record is gone. */
  describe(ctx: Context, id: string): Promise<{ ownerId: string; title: string; text: string } | null>;
  /** A hidden record stays open to its owner, and to donors who had responded. */
  setHidden(tx: Context, id: string, hidden: boolean): Promise<void>;
  remove(tx: Context, id: string): Promise<void>;
}

/** Each runs inside the transaction that made the change. */
interface MemberHooks {
  /** Her profile, switches, education, work or `listed` changed: refresh what was copied from them. */
  onMemberChanged(tx: Context, memberId: string): Promise<void>;
  /** She asked for deletion or was suspended: close her open posts with notices, and correct counts. */
  onMemberWithdrawn(tx: Context, memberId: string): Promise<void>;
  /** Her row is about to be deleted: erase what no foreign key reaches, such as files. It may be repeated. */
  onMemberPurged(tx: Context, memberId: string): Promise<void>;
  onBlocked(tx: Context, blockerId: string, blockedId: string): Promise<void>;
  onAlertsSeen(tx: Context, alerts: { kind: AlertKind; targetId: string }[]): Promise<void>;
}

/** All that a module plugs into the server. */
export interface Feature extends Partial<MemberHooks> {
  migrations?: Record<string, Migration>;
  /** Registers routes under `/api`, and listens for signals. */
  routes?(api: Api, ctx: Context): void;
  /** Runs every minute on one server. It must be safe to interrupt and to repeat. */
  sweep?(ctx: Context): Promise<void>;
  search?: SearchSource[];
  reportable?: Reportable;
  /** Who may join the socket room `<name>:<record id>`. */
  rooms?: Record<string, (ctx: Context, viewer: Viewer, id: string) => Promise<boolean>>;
  onConnect?(ctx: Context, viewer: Viewer): Promise<void>;
  /** A socket stopped answering. What was sent to it from `since` on may not have arrived. */
  onLinkLost?(ctx: Context, memberId: string, since: string): Promise<void>;
  /** This module's part of "Download my data", by section. */
  exportMember?(ctx: Context, memberId: string): Promise<Record<string, unknown>>;
}

export async function runHooks(
  tx: Context,
  run: (feature: Feature) => Promise<void> | undefined,
): Promise<void> {
  for (const feature of tx.features) await run(feature);
}

type MemberHook = MemberHooks['onMemberChanged'];

/** A hook that refreshes a member's copy in an index once, at the end, however many changes a save makes. */
export function oncePerSave(index: string, refresh: MemberHook): MemberHook {
  return (tx, memberId) => tx.beforeCommit(`${index}:${memberId}`, () => refresh(tx, memberId));
}

import { ALERT_KINDS, type AlertDetails, type AlertFrame, type AlertKind } from '@community/domain/alerts';
import { sql } from 'kysely';
import { notBlocked } from '#modules/members';
import type { Context } from '#platform/context';
import { memberRoom } from '#platform/realtime';
import { ALERT_COLUMNS, actorName } from './inbox';

declare module '#platform/realtime' {
  interface Signals {
    /** The members who have new alerts. */
    alertsSaved: string[];
  }
}

export interface NewAlert {
  kind: AlertKind;
  targetId: string;
  recipients: string[];
  /** Whose action or post this is. Those who block her are skipped, and her purge removes the alert. */
  actorId?: string;
  details?: AlertDetails;
  /** With this, a member gets the alert once for each kind, target and occasion. */
  occasion?: string;
}

/** These lead to the actor's post, so they wait while she is hidden. */
const INVITATIONS: AlertKind[] = ['request:new', 'request:ask', 'job:invite'];
/** As a `sentAt`, it is too long ago for an alert to be sent again. */
const MUTED = new Date(0).toISOString();

/** Saves an alert for each recipient who wants it, sends it after commit, and returns who got it. */
export async function sendAlerts(tx: Context, alert: NewAlert): Promise<string[]> {
  const { kind, targetId, recipients, actorId = null, details = {}, occasion = null } = alert;
  if (recipients.length === 0) return [];
  const wanted = ALERT_KINDS[kind];
  const { rows } = await sql<{ memberId: string }>`
    insert into alerts (member_id, kind, target_id, actor_id, details, occasion, created_at)
    select id, ${kind}, ${targetId}, ${actorId}, ${JSON.stringify(details)}, ${occasion}, ${tx.now()}
    from members
    where id = any (${recipients}::uuid[]) and status = 'active'
      and ${wanted ? sql.ref(wanted) : sql`true`} and ${actorId ? notBlocked(actorId, 'id') : sql`true`}
    on conflict do nothing
    returning member_id`.execute(tx.db);
  const alerted = rows.map(({ memberId }) => memberId);
  if (alerted.length > 0) tx.afterCommit(() => tx.realtime.signal('alertsSaved', alerted));
  return alerted;
}

/** Stops alerts that no longer apply from raising a banner later. They stay in the inbox. */
export async function muteAlerts(tx: Context, targetId: string, kinds: AlertKind[]): Promise<void> {
  await tx.db
    .updateTable('alerts')
    .set({ sentAt: MUTED })
    .where('targetId', '=', targetId)
    .where('kind', 'in', kinds)
    .where('seenAt', 'is', null)
    .execute();
}

/** Takes back the alerts that have reached nobody yet, and says how many there were. */
export async function recallAlerts(tx: Context, targetId: string, kind: AlertKind): Promise<number> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('alerts')
    .where('targetId', '=', targetId)
    .where('kind', '=', kind)
    .where('sentAt', 'is', null)
    .where('seenAt', 'is', null)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Sends each waiting alert to its member's sockets. Marking it first means that only one server does. */
export async function deliverAlerts(ctx: Context, memberIds: string[]): Promise<void> {
  const here = memberIds.filter(ctx.realtime.isConnectedHere);
  if (here.length === 0) return;
  const waiting = await ctx.db
    .updateTable('alerts')
    .set({ sentAt: ctx.now() })
    .where(sql<boolean>`member_id = any (${here}::uuid[])`)
    .where('sentAt', 'is', null)
    .where('seenAt', 'is', null)
    .where(
      sql<boolean>`(kind <> all (${INVITATIONS}::text[]) or not exists (select from members where id = actor_id and not listed))`,
    )
    .returning([...ALERT_COLUMNS, 'memberId', actorName])
    .execute();
  for (const { memberId, ...alert } of waiting.sort((a, b) => a.createdAt.localeCompare(b.createdAt))) {
    ctx.realtime.emit(memberRoom(memberId), alert.kind, { id: alert.targetId, alert } satisfies AlertFrame);
  }
}

/** What went to a link that then proved dead may never have arrived, so it waits again. */
export async function resendAlerts(ctx: Context, memberId: string, since: string): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('alerts')
    .set({ sentAt: null })
    .where('memberId', '=', memberId)
    .where('sentAt', '>=', since)
    .where('seenAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) ctx.realtime.signal('alertsSaved', [memberId]);
}

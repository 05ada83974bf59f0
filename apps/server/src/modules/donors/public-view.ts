import { monthsSince, type ListedDonor } from '@community/domain/donors';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';

/** A donor's public columns, before `showDonor`. */
export type DonorFacts = Omit<ListedDonor, 'monthsSinceConfirmed'> & { confirmedMonth: number };

/** Selects the public facts of the donor in `memberColumn`, or null for a non-donor. It checks no block. */
export function donorFactsOf(ctx: Context, memberColumn: string): RawBuilder<DonorFacts | null> {
  return sql`(
    select json_build_object(
      'id', person.id, 'displayName', person.display_name, 'photoUrl', person.photo_url,
      'profession', person.profession, 'hasPhone', person.phone_visible and person.contact_phone is not null,
      'bloodGroup', shown.blood_group, 'country', shown.country, 'city', shown.city, 'geo', shown.geo,
      'area', shown.area, 'languages', shown.languages, 'callHours', shown.call_hours, 'note', shown.note,
      'ready', coalesce(shown.ready_at <= ${ctx.now()}::timestamptz, false), 'confirmedMonth', shown.confirmed_month)
    from donors shown join members person on person.id = shown.member_id
    where shown.member_id = ${sql.ref(memberColumn)})`;
}

/** What others see of a donor, in search, on her profile and in her own preview. */
function showDonor(ctx: Context, { confirmedMonth, ...facts }: DonorFacts): ListedDonor {
  return { ...facts, monthsSinceConfirmed: monthsSince(confirmedMonth, ctx.clock.now()) };
}

/** One donor as others see her; null for a non-donor. The caller checks that the member is visible. */
export async function readPublicDonor(ctx: Context, memberId: string): Promise<ListedDonor | null> {
  const row = await ctx.db
    .selectFrom('donors')
    .select(donorFactsOf(ctx, 'donors.memberId').as('facts'))
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row?.facts ? showDonor(ctx, row.facts) : null;
}

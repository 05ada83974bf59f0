import type { GeoPoint } from '@community/domain/core';
import { sql } from 'kysely';
import { onSphere } from '#modules/finder';
import type { Context } from '#platform/context';
import { insertRows } from '#platform/database/bulk';
import { asVector, termsOf, type Facts } from './terms';
import { namesOf, recount } from './vocabulary';

type Person = Facts & { geo: GeoPoint | null };

async function readListed(ctx: Context, memberIds: string[]): Promise<Person[]> {
  const { rows } = await sql<Person>`
    select id, display_name, headline, profession, country, city, city_key, geo,
      (select blood_group from donors where member_id = members.id) as blood_group,
      (select coalesce(json_agg(json_build_object(
          'institute', institute, 'degree', degree, 'subject', subject, 'batchYear', batch_year)), '[]')
        from education where member_id = members.id and on_profile) as education,
      (select coalesce(json_agg(json_build_object('company', company, 'role', role)), '[]')
        from work where member_id = members.id and on_profile) as work
    from members where id = any (${memberIds}::uuid[]) and listed`.execute(ctx.db);
  return rows;
}

async function replaceRows(tx: Context, memberIds: string[], people: Person[]): Promise<void> {
  const { rows: before } = await sql<{ terms: string[] }>`
    delete from people where member_id = any (${memberIds}::uuid[])
    returning tsvector_to_array(terms) as terms`.execute(tx.db);
  const after = people.map((person) => {
    const names = namesOf(person);
    return { person, names, terms: [...termsOf(person), names.map(({ term }) => term)] };
  });
  await insertRows(
    tx.db,
    'people',
    after.map(({ person: { id, geo }, terms }) => ({
      memberId: id,
      terms: asVector(terms),
      place: geo && onSphere(geo),
    })),
  );
  await recount(
    tx,
    before.flatMap(({ terms }) => terms),
    after.flatMap(({ terms }) => [...new Set(terms.flat())]),
    after.flatMap(({ names }) => names),
  );
}

/** Brings search up to date with these members' public profiles. One who is not listed leaves it. */
export async function listPeople(tx: Context, memberIds: string[]): Promise<void> {
  await replaceRows(tx, memberIds, await readListed(tx, memberIds));
}

export function forgetPerson(tx: Context, memberId: string): Promise<void> {
  return replaceRows(tx, [memberId], []);
}

import { BLOOD_GROUPS } from '@community/domain/blood';
import { sql } from 'kysely';
import { onSphere } from '#modules/finder';
import type { Context } from '#platform/context';
import { runPrepared } from '#platform/database/prepared';
import { asVector, FIELD, termsOf, type Facts } from './terms';
import { namesOf, recount } from './vocabulary';

/** `before` holds the terms that search has of her now. */
type Person = Facts & { listed: boolean; before: string[] | null };

async function readPeople(ctx: Context, memberIds: string[]): Promise<Person[]> {
  const { rows } = await sql<Person>`
    select id, listed, display_name, headline, profession, country, city, city_key, geo,
      (select to_json(tsvector_to_array(terms)) from people where member_id = members.id) as before,
      (select blood_group from donors where member_id = members.id) as blood_group,
      (select coalesce(json_agg(json_build_object(
          'institute', institute, 'degree', degree, 'subject', subject, 'batchYear', batch_year)), '[]')
        from education where member_id = members.id and on_profile) as education,
      (select coalesce(json_agg(json_build_object('company', company, 'role', role)), '[]')
        from work where member_id = members.id and on_profile) as work
    from members where id = any (${memberIds}::uuid[])`.execute(ctx.db);
  return rows;
}

async function savePeople(tx: Context, people: Person[]): Promise<void> {
  const listed = people
    .filter((person) => person.listed)
    .map((person) => {
      const names = namesOf(person);
      return { person, names, terms: [...termsOf(person), names.map(({ term }) => term)] };
    });
  const rows = listed.map(({ person: { id, geo }, terms }) => ({
    member_id: id,
    terms: asVector(terms),
    place: geo && onSphere(geo),
  }));
  const unlistedIds = people.filter((person) => !person.listed).map(({ id }) => id);
  await sql`
    with unlisted as (delete from people where member_id = any (${unlistedIds}::uuid[]))
    insert into people select * from json_populate_recordset(null::people, ${JSON.stringify(rows)})
    on conflict (member_id) do update set terms = excluded.terms, place = excluded.place
    where (people.terms, people.place) is distinct from (excluded.terms, excluded.place)`.execute(tx.db);
  await recount(
    tx,
    people.map(({ before }) => before ?? []),
    listed.map(({ terms }) => terms.flat()),
    listed.flatMap(({ names }) => names),
  );
}

/** Brings search up to date with these members' public profiles. One who is not listed leaves it. */
export async function listPeople(tx: Context, memberIds: string[]): Promise<void> {
  await savePeople(tx, await readPeople(tx, memberIds));
}

export async function forgetPerson(tx: Context, memberId: string): Promise<void> {
  const people = await readPeople(tx, [memberId]);
  await savePeople(
    tx,
    people.map((person) => ({ ...person, listed: false })),
  );
}

/** Of a donor's record, this search holds the blood group alone. Nothing is written unless it changed. */
export async function relistBloodGroup(tx: Context, memberId: string): Promise<void> {
  const everyGroup = BLOOD_GROUPS.map((group) => FIELD.blood + group);
  const terms = sql`ts_delete(terms, ${everyGroup}::text[]) || array_to_tsvector(array(
    select ${FIELD.blood}::text || blood_group from donors where member_id = ${memberId}))`;
  const update = sql`
    update people set terms = ${terms} where member_id = ${memberId} and strip(terms) <> strip(${terms})`;
  await runPrepared(tx.db, update.compile(tx.db));
}

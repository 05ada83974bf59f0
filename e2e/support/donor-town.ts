import type { GeoPoint } from '@community/domain/core';
import type { TestMember, TestServer } from '../../apps/server/testing/server';
import { ok, unique } from './fixtures';

const KM_PER_DEGREE = 111.195;

interface Place {
  city: string;
  geo: GeoPoint;
}

let made = 0;

/** A city and a point that no other test uses. `at` gives a place in it, so far north of the point. */
export function newTown(name: string): Place & { at(km: number): Place } {
  made += 1;
  const [city, geo] = [unique(name), { lat: -50, lng: made * 5 }];
  return { city, geo, at: (km) => ({ city, geo: { ...geo, lat: geo.lat + km / KM_PER_DEGREE } }) };
}

/** A member who is a donor, O− unless the record says otherwise. */
export async function addDonor(server: TestServer, displayName: string, record: object): Promise<TestMember> {
  const member = await server.member({ displayName });
  await ok(member.put('/me/donor', { bloodGroup: 'O-', consent: true, ...record }));
  return member;
}

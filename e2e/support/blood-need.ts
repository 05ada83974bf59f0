import { addDays, todayIn } from '@community/domain/core';
import type { TestMember, TestServer } from '../../apps/server/testing/server';
import { ok } from './fixtures';

export const NEED_PHONE = '+8801712345678';

/** Posts a request for A+ by tomorrow, unless the record says otherwise, and gives its path. */
export async function addNeed(server: TestServer, owner: TestMember, record: object): Promise<string> {
  const neededBy = addDays(todayIn('Asia/Dhaka', server.clock.now()), 1);
  const usual = { bloodGroup: 'A+', units: 2, place: 'General Hospital', contactPhone: NEED_PHONE, neededBy };
  const { id } = await ok(owner.post('/requests', { ...usual, ...record }));
  return `/requests/${id}`;
}

import type { Feature } from '#platform/feature';
import { dropOldMarks } from './call-marks';
import { refreshListing } from './listings';
import { routes } from './routes';
import { donorSearch } from './search';
import { migrations } from './tables';

export { listDonors } from './listings';
export { findRecipients, pageDonorsFor } from './needs';
export { cityOf } from './search';
export { chordOf, onSphere } from './sphere';
export { codeOf } from './terms';

export const finderFeature: Feature = {
  migrations,
  routes,
  search: [donorSearch],
  sweep: dropOldMarks,
  onMemberChanged: refreshListing,
  onDonorChanged: refreshListing,
  exportMember: async ({ db }, memberId) => ({
    callMarks: await db
      .selectFrom('callMarks')
      .select(['donorId', 'mark', 'markedAt'])
      .where('memberId', '=', memberId)
      .execute(),
  }),
};

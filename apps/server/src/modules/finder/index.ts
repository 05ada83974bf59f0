import { oncePerSave, type Feature } from '#platform/feature';
import { dropOldMarks } from './call-marks';
import { pruneCells } from './cells';
import { listDonors } from './listings';
import { routes } from './routes';
import { donorSearch } from './search';
import { migrations } from './tables';

export { listDonors } from './listings';
export { findRecipients, pageDonorsFor } from './needs';
export { cityOf } from './search';
export { chordOf, onSphere } from './sphere';
export { codeOf } from './terms';

const refreshListing = oncePerSave('donorListings', (tx, memberId) => listDonors(tx, [memberId]));

export const finderFeature: Feature = {
  migrations,
  routes,
  search: [donorSearch],
  async sweep(ctx) {
    await dropOldMarks(ctx);
    await pruneCells(ctx);
  },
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

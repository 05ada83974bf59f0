import { bloodGroupLabel } from '@community/domain/blood';
import { muteAlerts } from '#modules/alerts';
import type { Reportable } from '#platform/feature';
import { removeRequest } from './closing';
import { refreshScreens } from './notices';
import { CALLS_FOR_HELP, selectRequest } from './queries';

export const reportable: Reportable = {
  type: 'request',
  async describe(ctx, id) {
    const request = await selectRequest(ctx, id).executeTakeFirst();
    if (!request) return null;
    const { ownerId, bloodGroup, units, place, city, neededBy, notes } = request;
    return {
      ownerId,
      title: `${bloodGroupLabel(bloodGroup)} × ${units}, ${place}`,
      text: [`${city}, ${neededBy}`, notes].filter(Boolean).join('\n'),
    };
  },
  async setHidden(tx, id, hidden) {
    await tx.db.updateTable('requests').set({ hidden }).where('id', '=', id).execute();
    if (hidden) await muteAlerts(tx, id, CALLS_FOR_HELP);
    refreshScreens(tx, id);
  },
  remove: removeRequest,
};

import type { Feature } from '#platform/feature';
import { ALERT_COLUMNS, dropOldAlerts, forgetBetween } from './inbox';
import { routes } from './routes';
import { deliverAlerts, resendAlerts } from './sending';
import { migrations } from './tables';

export { dropAlerts, dropAlertsFrom, markSeen } from './inbox';
export { muteAlerts, recallAlerts, sendAlerts } from './sending';

export const alertsFeature: Feature = {
  migrations,
  routes,
  sweep: dropOldAlerts,
  onConnect: (ctx, viewer) => deliverAlerts(ctx, [viewer.id]),
  onLinkLost: resendAlerts,
  onBlocked: forgetBetween,
  exportMember: async ({ db }, memberId) => ({
    alerts: await db.selectFrom('alerts').select(ALERT_COLUMNS).where('memberId', '=', memberId).execute(),
    devices: await db
      .selectFrom('devices')
      .select(['platform', 'updatedAt'])
      .where('memberId', '=', memberId)
      .execute(),
  }),
};

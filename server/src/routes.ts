import { companyRoutes } from './accounts/company-routes';
import { accountRoutes } from './accounts/routes';
import { attendanceRoutes } from './attendance/routes';
import { calendarFeedRoutes } from './calendar-feed/routes';
import { correctionRoutes } from './correction-requests/routes';
import { leaveRoutes } from './leave/routes';
import { mailRoutes } from './mail/routes';
import { notificationRoutes } from './notifications/routes';
import { ownAccountRoutes } from './own-account/routes';
import { ownershipRoutes } from './ownership/routes';
import { recorderRoutes } from './recorders/routes';
import { reportRoutes } from './reports/routes';
import { reviewRoutes } from './review/routes';
import { cellRoutes } from './schedule/cell-routes';
import { offTypeRoutes, shiftTypeRoutes } from './schedule/type-routes';
import { tapRoutes } from './taps/routes';
import { teamRoutes } from './team/routes';
import { timeRoutes } from './time/routes';

export const routes = {
  ...accountRoutes,
  ...companyRoutes,
  ...mailRoutes,
  ...ownAccountRoutes,
  ...ownershipRoutes,
  ...teamRoutes,
  ...timeRoutes,
  ...tapRoutes,
  ...recorderRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...shiftTypeRoutes,
  ...offTypeRoutes,
  ...cellRoutes,
  ...leaveRoutes,
  ...notificationRoutes,
  ...attendanceRoutes,
  ...correctionRoutes,
  ...calendarFeedRoutes,
};

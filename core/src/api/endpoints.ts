import { accountEndpoints } from '../accounts/api';
import { companyEndpoints } from '../accounts/company-api';
import { attendanceEndpoints } from '../attendance/api';
import { calendarFeedEndpoints } from '../calendar-feed/api';
import { correctionEndpoints } from '../correction-requests/api';
import { leaveEndpoints } from '../leave/api';
import { mailEndpoints } from '../mail/api';
import { notificationEndpoints } from '../notifications/api';
import { ownAccountEndpoints } from '../own-account/api';
import { ownershipEndpoints } from '../ownership/api';
import { recorderEndpoints } from '../recorders/api';
import { reportEndpoints } from '../reports/api';
import { reviewEndpoints } from '../review/api';
import { cellEndpoints } from '../schedule/cell-api';
import { offTypeEndpoints, shiftTypeEndpoints } from '../schedule/type-api';
import { tapEndpoints } from '../taps/api';
import { teamEndpoints } from '../team/api';
import { timeEndpoints } from '../time/api';

export const endpoints = {
  ...accountEndpoints,
  ...companyEndpoints,
  ...mailEndpoints,
  ...ownAccountEndpoints,
  ...ownershipEndpoints,
  ...teamEndpoints,
  ...timeEndpoints,
  ...tapEndpoints,
  ...recorderEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...shiftTypeEndpoints,
  ...offTypeEndpoints,
  ...cellEndpoints,
  ...leaveEndpoints,
  ...notificationEndpoints,
  ...attendanceEndpoints,
  ...correctionEndpoints,
  ...calendarFeedEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

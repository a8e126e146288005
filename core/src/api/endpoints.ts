import { accountEndpoints } from '../accounts/api';
import { attendanceEndpoints } from '../attendance/api';
import { correctionEndpoints } from '../correction-requests/api';
import { leaveEndpoints } from '../leave/api';
import { notificationEndpoints } from '../notifications/api';
import { recorderEndpoints } from '../recorders/api';
import { reportEndpoints } from '../reports/api';
import { reviewEndpoints } from '../review/api';
import { cellEndpoints, offTypeEndpoints, shiftTypeEndpoints } from '../schedule/api';
import { tapEndpoints } from '../taps/api';
import { teamEndpoints } from '../team/api';
import { timeEndpoints } from '../time/api';

export const endpoints = {
  ...accountEndpoints,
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
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

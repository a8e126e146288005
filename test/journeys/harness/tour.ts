type Press = [role: 'tab' | 'button' | 'radio', name: string | RegExp];

export interface Stop {
  /** The route's file, without its group and extension. */
  route: string;
  title: string;
  /** What `[id]` names. */
  of?: 'ana' | 'bob' | 'entry' | 'correction' | 'leave';
  /** Each press shows a segment or a sheet. A sheet is closed before the next. */
  presses?: Press[];
}

const tab = (name: string): Press => ['tab', name];
const button = (name: string | RegExp): Press => ['button', name];

/** Every route, under someone who may open it. */
export const TOUR = {
  visitor: [
    { route: 'sign-in', title: 'Sign in' },
    { route: 'register', title: 'Register' },
    { route: 'forgot-password', title: 'Forgot password' },
    { route: 'code-sign-in', title: 'Sign in with a code' },
  ],
  newcomer: [
    { route: 'welcome', title: 'Welcome' },
    { route: 'new-company', title: 'Create a company', presses: [button(/^Time zone/)] },
    { route: 'join', title: 'Enter an invite code' },
  ],
  employee: [
    { route: 'index', title: 'My Time' },
    { route: 'my-time', title: 'My Time', presses: [button('Show code')] },
    { route: 'my-schedule', title: 'My Schedule' },
    { route: 'my-leave', title: 'My Leave' },
    { route: 'my-report', title: 'My report' },
    { route: 'my-corrections', title: 'My corrections' },
    { route: 'ask-correction', title: 'A shift is missing' },
    { route: 'correction/[id]', of: 'correction', title: 'Correction request' },
    { route: 'request-leave', title: 'Request leave' },
    { route: 'inbox', title: 'Notifications' },
    { route: 'calendar-feed', title: 'Calendar feed' },
    { route: 'account', title: 'Account', presses: [button('Delete my account')] },
    { route: 'confirm-address', title: 'Confirm your e-mail' },
    { route: 'replace-address', title: 'Change e-mail' },
    { route: 'replace-password', title: 'Change password' },
    { route: '+not-found', title: 'Page not found' },
    { route: 'team', title: 'No access' },
  ],
  owner: [
    {
      route: 'time',
      title: 'Time',
      presses: [tab('Entries'), button('Everyone'), tab('Report'), ['radio', 'Custom']],
    },
    { route: 'my-hours', title: 'My Time' },
    { route: 'entry/[id]', of: 'entry', title: 'Entry: Ana', presses: [button('Delete entry')] },
    { route: 'entry-editor', title: 'New entry' },
    { route: 'deleted-entries', title: 'Deleted entries' },
    { route: 'needs-review', title: 'Needs review' },
    { route: 'close-period', title: 'Close the period' },
    { route: 'pay-rules', title: 'Overtime and breaks', presses: [button(/^Automatic break/)] },
    { route: 'recorder-setup', title: 'Recorder mode' },
    { route: 'recorder-list', title: 'Recorders' },
    {
      route: 'schedule',
      title: 'Schedule',
      presses: [button(/^Ana.*20.*: /), button(/^Copy a week/), button(/a cell/)],
    },
    { route: 'planner/[id]', of: 'ana', title: 'Schedule: Ana' },
    { route: 'schedule-types', title: 'Shift types' },
    { route: 'shift-type', title: 'New shift type' },
    { route: 'off-type', title: 'New day-off type' },
    { route: 'leave', title: 'Leave', presses: [button(/^Approve$/), tab('Calendar')] },
    { route: 'leave-request/[id]', of: 'leave', title: 'Leave request' },
    { route: 'days-off/[id]', of: 'ana', title: 'Leave: Ana', presses: [button('Set allowances')] },
    { route: 'team', title: 'Team' },
    { route: 'person/new', title: 'New employee' },
    {
      route: 'person/[id]/index',
      of: 'bob',
      title: 'Bob Wolfeschlegelsteinhausenbergerdorff',
      presses: [button(/^Invite$|code/), button('Archive employee')],
    },
    { route: 'person/[id]/edit', of: 'ana', title: 'Edit details' },
    { route: 'person/[id]/mail-invite', of: 'bob', title: 'Invite by e-mail' },
    { route: 'import-staff', title: 'Import staff' },
    { route: 'more', title: 'More' },
    { route: 'company-settings', title: 'Company settings' },
    { route: 'modules', title: 'Modules' },
    { route: 'permissions', title: 'Permissions', presses: [button(/Ana/)] },
    { route: 'ownership', title: 'Ownership and data' },
    { route: 'hand-over', title: 'Hand over the company' },
  ],
  recorder: [{ route: 'recorder', title: 'Recorder', presses: [button('Leave recorder mode')] }],
} satisfies Record<string, Stop[]>;

export const linkTo = ({ route, of }: Stop, ids: Record<NonNullable<Stop['of']>, string>) =>
  `/${route.replace('[id]', of ? ids[of] : '').replace(/\/?index$/, '')}`;

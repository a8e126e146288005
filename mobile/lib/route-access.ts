import {
  manages,
  managesAnything,
  type Company,
  type Module,
  type Staff,
  type User,
} from '@tallyshift/core';

/** Who holds the device. Each stage has routes of its own, and no others exist for it. */
export type Standing =
  | { stage: 'visitor' }
  | { stage: 'newcomer'; user?: User; archived?: true }
  | { stage: 'recorder' }
  | { stage: 'member'; user: User; company: Company; staff: Staff };

type Stage = Standing['stage'];
type Rule = (staff: Staff, company: Company) => boolean;

const everyone = () => true;
const owner = (staff: Staff) => staff.isOwner;
const usersOf =
  (module: Module): Rule =>
  (_, company) =>
    company.modules[module];
const managersOf =
  (...modules: Module[]): Rule =>
  (staff, company) =>
    modules.some((module) => company.modules[module] && manages(staff, module));
const employeesIn =
  (module: Module): Rule =>
  (staff, company) =>
    company.modules[module] && !manages(staff, module);
const timeManagers = managersOf('time');
const timeOwner: Rule = (staff, company) => staff.isOwner && company.modules.time;

/**
 * Every route by its file's name, with the stage that it belongs to or the members who may open it.
 * A stage starts on its first route. A route that is not listed opens for nobody.
 */
const STACK: Record<string, Exclude<Stage, 'member'> | Rule> = {
  'sign-in': 'visitor',
  register: 'visitor',
  'forgot-password': 'visitor',
  'code-sign-in': 'visitor',

  welcome: 'newcomer',
  'new-company': 'newcomer',
  join: 'newcomer',

  recorder: 'recorder',

  index: everyone,
  '(tabs)': everyone,
  '+not-found': everyone,
  account: everyone,
  'confirm-address': everyone,
  'replace-address': everyone,
  'replace-password': everyone,
  inbox: everyone,
  'planner/[id]': usersOf('schedule'),
  'calendar-feed': (_, { modules }) => modules.schedule || modules.leave,
  'import-staff': owner,
  'person/new': owner,
  'person/[id]/index': owner,
  'person/[id]/edit': owner,
  'person/[id]/mail-invite': owner,
  'company-settings': owner,
  ownership: owner,
  'hand-over': owner,
  permissions: owner,
  modules: owner,
  'schedule-types': managersOf('schedule', 'leave'),
  'shift-type': managersOf('schedule'),
  'off-type': managersOf('schedule', 'leave'),
  'my-hours': usersOf('time'),
  'my-report': usersOf('time'),
  'entry/[id]': usersOf('time'),
  'deleted-entries': usersOf('time'),
  'ask-correction': usersOf('time'),
  'my-corrections': usersOf('time'),
  'correction/[id]': usersOf('time'),
  'entry-editor': timeManagers,
  'needs-review': timeManagers,
  'recorder-setup': timeManagers,
  'recorder-list': timeOwner,
  'close-period': timeOwner,
  'pay-rules': timeOwner,
  'request-leave': usersOf('leave'),
  'leave-request/[id]': usersOf('leave'),
  'days-off/[id]': managersOf('leave'),
};

/** The routes inside `(tabs)`. A member has the tabs that they may open. */
const TABS: Record<string, Rule> = {
  time: timeManagers,
  'my-time': employeesIn('time'),
  'my-schedule': employeesIn('schedule'),
  schedule: managersOf('schedule'),
  leave: managersOf('leave'),
  'my-leave': employeesIn('leave'),
  team: owner,
  more: managesAnything,
};

export const routesByStage = Object.entries(STACK).map(([name, rule]) => ({
  name,
  stage: typeof rule === 'string' ? rule : 'member',
}));

export const routeFiles = [
  '_layout',
  ...Object.keys(STACK).map((name) => (name === '(tabs)' ? '(tabs)/_layout' : name)),
  ...Object.keys(TABS).map((name) => `(tabs)/${name}`),
].map((name) => `./${name}.tsx`);

export function mayOpen(standing: Standing, route: string) {
  const rule = STACK[route] ?? TABS[route];
  if (typeof rule !== 'function') return rule === standing.stage;
  return standing.stage === 'member' && rule(standing.staff, standing.company);
}

/** The first module that a member manages, or else the first that is switched on. */
export function firstTabOf(standing: Standing) {
  const tabs = ['time', 'schedule', 'leave', 'my-time', 'my-schedule'] as const;
  return `/${tabs.find((tab) => mayOpen(standing, tab)) ?? 'my-leave'}` as const;
}

/** The managing tab that takes a My tab's place, for a member who manages that module. */
export const managingTabFor = (standing: Standing, route: string) =>
  (['time', 'schedule', 'leave'] as const).find(
    (tab) => route === `my-${tab}` && mayOpen(standing, tab),
  );

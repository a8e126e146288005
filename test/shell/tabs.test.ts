import { withPermsInForce } from '@tallyshift/core';
import { expect, test } from 'vitest';
import { firstTabOf, mayOpen } from '@/lib/route-access';

const MODULES = ['time', 'schedule', 'leave'];
const TABS = [...MODULES.flatMap((module) => [module, `my-${module}`]), 'team', 'more'];
const MIXES = Array.from({ length: 8 }, (_, bits) => MODULES.filter((_, at) => bits & (1 << at)));

const flags = (mix) => Object.fromEntries(MODULES.map((module) => [module, mix.includes(module)]));

function member(on, granted, isOwner = false) {
  const company = { modules: flags(on) };
  return {
    stage: 'member',
    company,
    staff: withPermsInForce({ isOwner, perms: flags(granted) }, company),
  };
}

const tabsOf = (standing) => TABS.filter((tab) => mayOpen(standing, tab));

test.for(MIXES.slice(1).map((on) => ({ on })))(
  'with $on switched on, every role has its tabs',
  ({ on }) => {
    expect(tabsOf(member(on, [], true))).toEqual([...on, 'team', 'more']);
    for (const granted of MIXES) {
      const [managed] = on.filter((module) => granted.includes(module));
      expect(tabsOf(member(on, granted))).toEqual([
        ...on.map((module) => (granted.includes(module) ? module : `my-${module}`)),
        ...(managed ? ['more'] : []),
      ]);
      expect(firstTabOf(member(on, granted))).toBe(managed ? `/${managed}` : `/my-${on[0]}`);
    }
  },
);

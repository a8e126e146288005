import { withShifts } from '../support/usual-shifts';
import { expect, test } from './harness';
import { approveShown, askForThreeDays } from './harness/leave';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tabBar = (page) => page.getByRole('navigation');
const openTab = (page, name) => tabBar(page).getByRole('tab', { name, exact: true }).click();

async function expectTabs(page, names) {
  const tabs = tabBar(page).getByRole('tab');
  await expect
    .poll(() => tabs.evaluateAll((all) => all.map((tab) => tab.ariaLabel)))
    .toEqual(names);
}

/** A module's daily work. The manager's page is on its tab, and Bob's on his own. */
const WORK = {
  async Time(manager, bob) {
    await manager.getByRole('tab', { name: 'Entries' }).click();
    await button(manager, 'Add entry').click();
    await button(manager, /^Person/).click();
    await manager.getByRole('radio', { name: 'Bob' }).click();
    await manager.getByLabel('Start time').fill('04:00');
    await manager.getByLabel('End time').fill('07:00');
    await button(manager, 'Save entry').click();
    await manager.getByRole('tab', { name: 'Report' }).click();
    for (const page of [manager, bob]) {
      await expect(page.getByRole('group', { name: 'Estimated pay: $60.00' })).toBeVisible();
    }
  },

  async Schedule(manager, bob) {
    await manager.getByLabel(/^Bob, Tue, Mar 3:/).click();
    await manager.getByRole('dialog').getByRole('radio', { name: 'Night' }).click();
    await button(manager, 'Save 1 change').click();
    await expect(bob.getByText(/10:00\sPM – 6:00\sAM/).first()).toBeVisible();
  },

  async Leave(manager, bob) {
    await button(bob, 'Request leave').click();
    await askForThreeDays(bob);
    await approveShown(manager);
    await expect(bob.getByText(/^Approved by/)).toBeVisible();
    await expect(bob.getByText('3 planned')).toBeVisible();
    await manager.getByRole('tab', { name: 'Calendar' }).click();
    await expect(button(manager, /^Bob. Vacation Mar 9 – Mar 11, planned/)).toBeVisible();
  },
};

const MODULES = Object.keys(WORK);

for (const module of MODULES) {
  test(`${module} runs with the other two modules switched off`, async ({ bakery, openDevice }) => {
    await withShifts(bakery);
    const bob = await bakery.hire('Bob');
    const owner = await openDevice({ as: bakery.owner, at: '/more' });
    await button(owner, /^Modules/).click();
    for (const other of MODULES.filter((name) => name !== module)) {
      await owner.getByRole('switch', { name: other }).click();
      await button(owner, 'Switch off').click();
      await expect(button(owner, 'Switch off')).toHaveCount(0);
    }
    await button(owner, 'Back').click();
    await expectTabs(owner, [module, 'Team', 'More']);
    await openTab(owner, module);

    const phone = await openDevice({ as: bob });
    await expectTabs(phone, [`My ${module}`]);
    await WORK[module](owner, phone);
  });

  test(`a delegate for ${module} alone does that work, and is an employee in the rest`, async ({
    bakery,
    openDevice,
  }) => {
    await withShifts(bakery);
    const phone = await openDevice({ as: await bakery.hire('Bob') });
    const delegate = await openDevice({
      as: await bakery.hire('Dee', { perms: { [module.toLowerCase()]: true } }),
    });
    const tabs = [...MODULES.map((name) => (name === module ? name : `My ${name}`)), 'More'];
    await expectTabs(delegate, tabs);
    await openTab(phone, `My ${module}`);
    await WORK[module](delegate, phone);

    await button(delegate, `My ${module}`).click();
    await expect(delegate.getByRole('heading', { name: `My ${module}` })).toBeVisible();
    await button(delegate, 'Back').click();
    for (const name of tabs) {
      await openTab(delegate, name);
      await expect(delegate.getByRole('heading', { name, exact: true })).toBeVisible();
    }
    for (const name of [...MODULES, 'Team', 'Modules'].filter((other) => other !== module)) {
      await delegate.goto(`/${name.toLowerCase()}`);
      await expect(delegate.getByText('No access')).toBeVisible();
    }
  });
}

import { extractText, getDocumentProxy } from 'unpdf';
import { openRota } from '../support/rota';
import { expect, test } from './harness';

/** Presses the button, and saves as a PDF what the print dialog would have shown. */
async function print(page, button) {
  await page.evaluate(() => {
    window.dialog = new Promise((opened) => (window.print = opened));
  });
  await page.getByRole('button', { name: button, exact: true }).click();
  await page.evaluate(() => window.dialog);
  const name = await page.title();
  const path = test.info().outputPath(`${name}.pdf`);
  const pdf = await getDocumentProxy(
    new Uint8Array(await page.pdf({ path, preferCSSPageSize: true })),
  );
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pages = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return { name, pages, landscape: width > height };
}

test('acceptance check 9: PDF on Bob’s month has his shifts and counts', async ({
  bakery,
  openDevice,
}) => {
  const bob = await bakery.add('Bob');
  const { plan } = await openRota(bakery);
  await plan(bob, { Morning: [2, 3, 4, 30, 31], Night: [12, 13], Vacation: [16, 17, 18] });
  const page = await openDevice({ as: bakery.owner, at: '/schedule' });
  await page.getByLabel(/^Bob: /).click();

  const { name, pages, landscape } = await print(page, 'PDF');
  expect([name, pages.length, landscape]).toEqual(['Schedule-Bob-2026-03', 1, false]);
  expect(pages[0]).toMatch(/^Bob Bakery March 2026/);
  expect(pages[0]).toContain('3 Morning 6:00 AM – 2:00 PM');
  expect(pages[0]).toContain('12 Night 9:00 PM – 6:00 AM next day');
  expect(pages[0]).toMatch(/Planned 55.5 h Overtime 2 h Morning 5 Night 2 Vacation 3$/);

  await page.getByRole('switch', { name: 'Include pay' }).click();
  await expect(page).toHaveTitle('Schedule: Bob · Tallyshift');
  expect((await print(page, 'PDF')).pages).toEqual([expect.stringContaining('$1,610.00')]);
});

test('a month of 31 types with the longest names is still one page', async ({
  bakery,
  openDevice,
}) => {
  const long = (start) => `${start} ${'Wolfeschlegelstein '.repeat(6)}`.slice(0, 99) + '.';
  const person = await bakery.add(long('Hubert'));
  const { plan } = await openRota(bakery);
  const days = Array.from({ length: 31 }, (_, index) => [long(index + 1), [index + 1]]);
  for (const [name] of days)
    await bakery.owner.api.createShiftType({
      name,
      start: '22:00',
      end: '10:00',
      colour: '#000000',
    });
  await plan(person, Object.fromEntries(days));
  const page = await openDevice({ as: bakery.owner, at: `/planner/${person.id}` });
  expect((await print(page, 'PDF')).pages).toEqual([expect.stringContaining('Shifts 31')]);
});

test('the team’s month repeats its headings, hides why people are off, and keeps names as text', async ({
  bakery,
  openDevice,
}) => {
  const odd = [
    '=1+1',
    '<b>x</b>',
    'Line\nbreak',
    'Zoë Łukasiewicz',
    'Юлия Щербак',
    'Ελένη',
    '李明',
  ];
  const bakers = Array.from({ length: 16 }, (_, index) => `Baker ${index + 10}`);
  const { plan } = await openRota(bakery);
  for (const name of [...odd, ...bakers])
    await plan(await bakery.add(name), { Morning: [2], 'Sick leave': [4], Night: [6] });
  const page = await openDevice({ as: bakery.owner, at: '/schedule' });

  const { name, pages, landscape } = await print(page, 'Team PDF');
  expect([name, pages.length, landscape]).toEqual(['Schedule-Bakery-2026-03', 2, true]);
  for (const text of pages)
    expect(text).toMatch(/^Bakery Team schedule March 2026 Name Sun 1 Mon 2/);
  for (const person of [...odd, ...bakers])
    expect(pages.join()).toContain(`${person.replace('\n', ' ')} M Off N`);
  expect(pages.join()).not.toContain('Sick');
});

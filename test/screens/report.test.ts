import { WORKBOOK_TYPE } from '@tallyshift/core';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { fakeBakery, launch, press } from './harness';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, write: (bytes) => mockFiles.set(uri, bytes) };
  },
}));

test('the report totals the week, and flags whose clock-out is missing', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.typeEntry(await bakery.add('Ana'), '08:00', '17:00', [['12:00', '12:30']]);
  await bakery.typeEntry(await bakery.add('Bob'), '07:00', null);
  backend.clock.set(bakery.at('2026-03-04 12:00'));
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press('Report', 'tab');

  expect(await screen.findByLabelText('Estimated pay: $175.00')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Hours per day. Mon, Mar 2: 8.5 h, 0.5 h overtime'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bob' })).toHaveTextContent(/Missing clock-out/);
  expect(await screen.findByText('Needs review: 1 item in this report')).toBeOnTheScreen();

  await press('Previous week');
  expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
  expect(screen.queryByText(/Needs review/)).toBeNull();
});

test('Export Excel needs a connection, and then hands the server’s bytes to the share sheet', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  await bakery.typeEntry(ana, '08:00', '17:00');
  const bytes = Uint8Array.of(80, 75, 3, 4);
  const wire = async (request) =>
    request.query?.format === 'xlsx'
      ? { status: 200, headers: {}, body: bytes }
      : backend.wire(request);
  const phone = await launch({ ...backend, wire }, { as: ana, at: '/my-report' });
  await screen.findByText('Export Excel');

  phone.network.online = false;
  await press('Export Excel');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  phone.network.online = true;
  await press('Retry');

  const uri = 'file:///cache/tallyshift-2026-03-01-to-2026-03-31.xlsx';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: WORKBOOK_TYPE }),
    ),
  );
  expect(mockFiles.get(uri)).toEqual(bytes);
});

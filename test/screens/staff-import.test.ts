import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { fakeBakery, launch, press } from './harness';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { bytes: async () => mockFiles.get(uri) };
  },
}));

async function choose(text, size = text.length) {
  const uri = 'file:///cache/DocumentPicker/1.csv';
  mockFiles.set(uri, Uint8Array.from(Buffer.from(text)));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'staff.csv', size }],
  });
  await press(/^Choose a/);
}

async function openImport() {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at: '/team' });
  await press('Import from a file');
  const names = async () => (await bakery.owner.api.listStaff()).items.map(({ name }) => name);
  return { phone, names };
}

test('the preview tells new people from known ones, and outlasts a cancelled pick', async () => {
  const { names } = await openImport();
  await choose('Name,Rate\nAna,18.5\nolivia,30');
  expect(await screen.findByText('$18.50/h · 8 h a day · ×1.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already on the team: 1')).toBeOnTheScreen();
  expect(await names()).toEqual(['Olivia']);

  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Choose another file');
  await press('Add 1 employee');
  expect(await screen.findByText('$18.50/h')).toBeOnTheScreen();
  expect(await names()).toEqual(['Ana', 'Olivia']);
});

test('each bad row is named, and nobody can be added', async () => {
  await openImport();
  await choose('Name,Rate\nAna,18\nBob,lots\n,12');
  expect(await screen.findByText('2 rows to fix')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('Name: Enter a name.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Add \d/)).toBeNull();
});

test('a file past the limit is refused without being sent', async () => {
  const { phone } = await openImport();
  await choose('Name,Rate', 5 * 2 ** 20 + 1);
  expect(await screen.findByText('A file can be at most 5 MB.')).toBeOnTheScreen();
  expect(phone.network.requests.map(({ path }) => path)).not.toContain('/staff/import');
});

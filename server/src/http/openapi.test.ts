import { expect } from 'vitest';
import { test } from '../../../test/contract/fixtures';
import { ROUTE_TABLE } from '../../../test/contract/route-table';

test('the server publishes the calls of the access table, and besides them only its health', async ({
  backend,
}) => {
  const { paths } = (await backend.server.inject('/openapi.json')).json();
  const published = Object.entries(paths).flatMap(([path, calls]) =>
    Object.values(calls).map((call) => call.operationId ?? path),
  );
  expect(published.sort()).toEqual(['/health', ...Object.keys(ROUTE_TABLE)].sort());
});

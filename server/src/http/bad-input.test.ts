import { endpoints } from '@tallyshift/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { clientOf, signUp } from '../../../dev/scenario';
import { test } from '../../../test/contract/fixtures';
import { furnishCompany, ROUTE_TABLE, sendTo } from '../../../test/contract/route-table';

const AWKWARD = [
  ...[null, undefined, true, [], {}, [[]], { toString: 1 }],
  ...['', ' ', 'a\0b', '\ud83e', '__proto__', "'; --", '%', '🥐'.repeat(100), 'x'.repeat(5000)],
  ...[0, -1, 0.5, 1e-9, 2 ** 31, 2 ** 53, 1e308, '1e999', '9'.repeat(30)],
  ...['2026-02-30', '0000-01-01', '2000-01-01', '2100-12-31', '9999-12-31', '24:00', '00:00'],
  ...[
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00Z',
    '2026-02-30T08:00:00Z',
    '2026-03-02T23:59:60Z',
    '9999-12-31T23:59:59-23:59',
  ],
  '00000000-0000-0000-0000-000000000000',
];

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

const pathsIn = (value) =>
  isPlain(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

const withValue = (whole, [key, ...rest], value) =>
  Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: rest.length ? withValue(whole[key], rest, value) : value,
  });

const asParameter = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

test.for(Object.keys(ROUTE_TABLE))('no input makes %s fail', async (name, { backend }) => {
  const [roles, inputIn] = ROUTE_TABLE[name];
  const { body, query, params } = endpoints[name];
  const world = await furnishCompany(backend);
  const client = roles.includes('owner') ? world.owner : await signUp(backend);
  const valid = await inputIn(world, client, backend);
  const values = [
    ...AWKWARD,
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: name.length, numRuns: 4 }),
  ];

  const failures = [];
  const optional = Object.keys((body ?? query)?.shape ?? {}).filter(
    (field) => !(field in valid) && field !== 'wait',
  );
  for (const path of [...pathsIn(valid), ...optional.map((field) => [field])]) {
    const inAddress = !body || path[0] === 'dryRun' || (params && path[0] === 'id');
    for (const value of inAddress ? values.map(asParameter) : values) {
      const { status } = await sendTo(client, name, withValue(valid, path, value));
      if (status >= 500) failures.push({ path, value, status });
    }
  }
  for (const token of fc.sample(fc.string({ maxLength: 300 }), { seed: name.length, numRuns: 3 })) {
    const { status } = await sendTo(clientOf(backend.wire, token), name, valid);
    if (status >= 500) failures.push({ token, status });
  }
  expect(failures).toEqual([]);
});

test('a body that is broken, deeply nested or too large is refused on every route', async ({
  backend,
  owner,
}) => {
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);
  for (const [name, { method, path, body, bodyBytes = 2 ** 20 }] of Object.entries(endpoints)) {
    if (!body) continue;
    const field = Object.keys(body.shape ?? { name })[0];
    const statuses = [];
    for (const payload of [
      '{"a":',
      '"text"',
      deep,
      `{"${field}":${deep}}`,
      '{"__proto__":{}}',
      ' '.repeat(bodyBytes + 1),
    ]) {
      const headers = {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'application/json',
      };
      statuses.push(
        (
          await backend.server.inject({
            method,
            path: path.replace(':id', owner.id),
            headers,
            payload,
          })
        ).statusCode,
      );
    }
    expect(statuses, name).toEqual([400, 400, 400, 400, 400, 413]);
  }
});

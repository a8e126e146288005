import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Exports the production app for every platform, and reads from the source maps what went in.
const output = mkdtempSync(join(tmpdir(), 'tallyshift-bundles-'));
const PLATFORMS = ['ios', 'android', 'web'];

try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      output,
      ...process.argv.slice(2),
    ],
    {
      cwd: new URL('../../mobile', import.meta.url),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of PLATFORMS) {
    const folder = join(output, '_expo/static/js', platform);
    const ours = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources)
      .filter((source) => !source.includes('node_modules'));
    const from = (...folders) =>
      ours.filter((source) => folders.some((name) => source.startsWith(`/${name}/`)));

    assert(
      from('mobile').length > 0 && from('core').length > 0,
      `The ${platform} map names none of the app’s files.`,
    );
    assert.deepEqual(
      from('dev', 'test', 'bench', 'server'),
      [],
      `The ${platform} bundle holds files that must not ship.`,
    );
    console.log(
      `${platform}: ${from('mobile', 'core').length} files of mobile and core, and none of the tooling`,
    );
  }
} finally {
  rmSync(output, { recursive: true, force: true });
}

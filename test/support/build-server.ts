import { execSync } from 'node:child_process';

/** Tests that start the server as a process run its build. */
export function setup() {
  execSync('npm run build -w server', { stdio: 'pipe' });
}

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = COMMANDS.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it.');
  return path;
}

// A second `--disable-features` replaces Playwright's, so this repeats what we need of that one.
const UNWANTED_FEATURES = [
  // Pages of Chromium's own, which cost two seconds of CPU for each new profile.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
  // They get in Playwright's way.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable',
  // They call other hosts.
  'MediaRouter,LensOverlay,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

/** Launch options for a Chromium that spends its time on the page alone. */
export const leanChromium = (...args: string[]) => ({
  executablePath: chromiumPath(),
  args: ['--disable-gpu', `--disable-features=${UNWANTED_FEATURES.join()}`, ...args],
});

import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { leanChromium } from '../dev/browser/chromium';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'results',
  reporter: 'list',
  // More than four would use up PostgreSQL's usual 100 connections.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: leanChromium(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the company's zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

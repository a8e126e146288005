import type { Seconds } from '@tallyshift/core';
import type { Backend } from '../scenario';
import { leaveChapter } from './leave';
import { notificationsChapter } from './notifications';
import { scheduleChapter } from './schedule';
import { beginStory } from './story';
import { tapsChapter } from './taps';
import { teamChapter } from './team';
import { timeChapter } from './time';

const CHAPTERS = [
  teamChapter,
  scheduleChapter,
  leaveChapter,
  tapsChapter,
  timeChapter,
  notificationsChapter,
];

/** Lives through the demo bakery's two months up to `now`, call by call. */
export async function playDemo(backend: Backend, now: Seconds, timeZone: string) {
  const story = await beginStory(backend, now, timeZone);
  for (const chapter of CHAPTERS) await chapter(story);
  await story.play();
}

import type { Page, Request } from '@playwright/test';

/** Gives a wait that ends once the page has all that it asked for, and has stopped changing. */
export function watchLoading(page: Page) {
  const asked = new Set<Request>();
  page.on('request', (request) => {
    // The wait for notifications stays open.
    if (!request.url().includes('wait=')) asked.add(request);
  });
  page.on('requestfinished', (request) => asked.delete(request));
  page.on('requestfailed', (request) => asked.delete(request));
  // What the page before was still asking for gets no answer.
  page.on('domcontentloaded', () => asked.clear());

  const wordsAtRest = () =>
    page
      .waitForFunction(
        () =>
          document.querySelector('[role=heading]') &&
          !document.querySelector('[aria-busy=true]') &&
          document.getAnimations().length === 0 &&
          document.body.innerText,
      )
      .then((words) => words.jsonValue());

  return async () => {
    let before;
    do {
      before = await wordsAtRest();
      await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle, { timeout: 500 })));
    } while ((await wordsAtRest()) !== before || asked.size > 0);
  };
}

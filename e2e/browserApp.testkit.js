import {openTestDatabase} from '../server/testkit/database.js';
import {startServer} from '../server/testkit/server.js';
import {test as base} from './testkit/index.js';

export const WITH_WORKER = {serviceWorkers: 'allow'};

/** Each test has a server of its own, which it can `stop()` and `start(env?)` again at the same address. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const {pool, close} = await openTestDatabase();
    let running = await startServer({pool});
    const port = Number(new URL(running.url).port);
    await use({
      ...running,
      stop: () => running.close(),
      async start(env) {
        const frozenAt = running.ctx.clock.now();
        running = await startServer({pool, port, env, frozenAt});
      },
    });
    await running.close();
    await close();
  },
});

/** Resolves once the worker holds all of the app's files. */
export const filesKept = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

export async function newTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

import {writeFile} from 'node:fs/promises';
import {AxeBuilder} from '@axe-core/playwright';
import {test as base, expect} from '@playwright/test';
import {startServer} from '../../server/testkit/server.js';
import {launchChromium} from './chromium.js';
import {openPhone} from './phone.js';
import {startSampleServer} from './sampleServer.js';

export {dropSockets, goOffline, goOnline, holdCalls} from './phone.js';
export {SAMPLE_GUEST} from './sampleServer.js';
export {expect};

export const test = base.extend({
  /** test.use({sampleData: true}) swaps the empty server, frozen at TEST_START, for the full demo. */
  sampleData: [false, {option: true}],

  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const running = {};
      await use(running);
      await running.server?.close();
    },
    {scope: 'worker'},
  ],

  /** One real server per test file, with the calls of the server's own test kit. */
  async server({running, sampleData}, use, {file}) {
    const key = `${file} ${sampleData}`;
    if (running.key !== key) {
      await running.server?.close();
      running.server = await (sampleData ? startSampleServer() : startServer());
      running.key = key;
    }
    await use(running.server);
  },

  /**
   * openApp(person?, {path, width, height, locale, camera, ...context options}) gives a page.
   * `camera` is the bytes of a JPEG. An uncaught error in any page fails the test.
   */
  async openApp({browser, server}, use, testInfo) {
    const opened = [];
    const crashes = [];
    await use(async (person, {camera, ...options} = {}) => {
      let ownBrowser;
      if (camera) {
        const file = testInfo.outputPath(`camera-${opened.length}.mjpeg`);
        await writeFile(file, camera);
        ownBrowser = await launchChromium(file);
      }
      const page = await openPhone(ownBrowser ?? browser, server.url, person, {
        ...(camera && {permissions: ['camera']}),
        ...options,
      });
      page.on('pageerror', error => crashes.push(error.stack));
      page.on('console', message => {
        if (/Content Security Policy/.test(message.text())) {
          crashes.push(message.text());
        }
      });
      opened.push(ownBrowser ?? page.context());
      return page;
    });
    await Promise.all(opened.map(each => each.close()));
    expect(crashes).toEqual([]);
  },
});

/** Fails on any serious or critical finding of axe. Waits out fades, which spoil contrast. */
export async function expectAccessible(page) {
  await expect(async () => {
    const {violations} = await new AxeBuilder({page}).analyze();
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(
          node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
        ),
      );
    expect(findings).toEqual([]);
  }).toPass({timeout: 15_000});
}

import {readdirSync, readFileSync} from 'node:fs';
import {expect, goOffline, goOnline, test} from '../testkit/index.js';
import {button, see, shown} from '../testkit/locators.js';
import {stageNight, UNSENT_MESSAGE} from './night.testkit.js';

const FOLDER = new URL('.', import.meta.url);

/** A release's saved rows, with its ids changed for those of the same things on today's server. */
function rowsOf(file, todaysIds) {
  const json = readFileSync(new URL(file, FOLDER), 'utf8');
  return JSON.parse(
    JSON.parse(json).ids.reduce(
      (text, id, index) => text.replaceAll(id, todaysIds[index]),
      json,
    ),
  ).rows;
}

for (const file of readdirSync(FOLDER).filter(name => name.endsWith('.json'))) {
  const release = file.replace('.json', '');
  test(`what ${release} saved on a device opens with no signal, and its scans can be submitted`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const {person, own, ids, screens, roomPath, doorPath} =
      await stageNight(server);
    const page = await openApp(person, {path: '/health'});
    await page.evaluate(
      rows => Object.assign(localStorage, rows),
      rowsOf(file, ids),
    );
    await goOffline(page);

    for (const [path, words, lackingRelease] of screens) {
      await page.goto(path);
      const expected = release === lackingRelease ? '연결할 수 없어요' : words;
      await expect.soft(shown(page, expected).first(), path).toBeVisible();
      expect
        .soft(await page.locator('#root').textContent(), path)
        .not.toMatch(/undefined|NaN|\{\{|문제가 생겼어요/);
    }
    await page.goto(roomPath);
    await see(page, UNSENT_MESSAGE);
    await page.goto(doorPath);
    await see(page, '2 / 2 입장');

    goOnline(page);
    await button(page, '스캔 2건 제출').click();
    await expect
      .poll(async () =>
        (
          await person.get(
            `/host/events/${own.id}/applications?status=approved`,
          )
        ).items.map(({checkedInAt}) => checkedInAt),
      )
      .toEqual([expect.any(String), expect.any(String)]);
  });
}

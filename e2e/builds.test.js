import {cpSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {listFiles} from '../scripts/files.js';
import {serviceWorkerOf} from '../scripts/webBuildWorker.js';
import {BUILD_FOLDER} from '../server/http/browserApp.js';
import {party} from './applying.testkit.js';
import {filesKept, newTab, test, WITH_WORKER} from './browserApp.testkit.js';
import {expect} from './testkit/index.js';
import {button, see, tab} from './testkit/locators.js';

// Leaves room for the page and the first calls within 400 KB.
const FIRST_DOWNLOAD_BYTES = 385_000;
const NEXT_RELEASE = 'The next release';

/** Today's build with every script renamed, as after a change to each of them. */
function writeNextBuild(folder) {
  const renamed = text => text.replace(/-[\da-f]{32}(?=\.js)/g, '$&-next');
  cpSync(BUILD_FOLDER, folder, {
    recursive: true,
    filter: file => !/\.(br|gz)$/.test(file),
  });
  for (const file of listFiles(folder).filter(name =>
    /\.(js|html)$/.test(name),
  )) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    writeFileSync(
      renamed(file),
      renamed(text).replace('<body>', `<body data-testid="${NEXT_RELEASE}">`),
    );
  }
  writeFileSync(`${folder}/sw.js`, serviceWorkerOf(folder));
  return folder;
}

test('an upgrade under an open tab reloads nothing and breaks no screen', async ({
  server,
  openApp,
}, testInfo) => {
  const {event} = await party(server);
  const person = await server.host({name: '옥상달'});
  const page = await openApp(person, {
    path: `/app/events/${event.id}/apply`,
    ...WITH_WORKER,
  });
  const message = page.getByRole('textbox');
  await message.fill('조금 늦어요');
  await filesKept(page);
  const home = await newTab(page, '/');
  const withoutWorker = await openApp(person);
  await expect(tab(withoutWorker, '호스트')).toBeVisible();

  await server.stop();
  const takeover = page.evaluate(
    () =>
      new Promise(
        resolve =>
          (navigator.serviceWorker.oncontrollerchange = () => resolve()),
      ),
  );
  await see(home, '오프라인');
  await server.start({WEB_DIR: writeNextBuild(testInfo.outputPath('web'))});
  await takeover;

  // Neither of these tabs has run the host's screens, and the server has dropped their old file.
  await tab(home, '호스트').click();
  await expect(button(home, '새 이벤트').first()).toBeVisible();
  await tab(withoutWorker, '호스트').click();
  await button(withoutWorker, '다시 시도').click();
  await button(withoutWorker, '새로 고침').click();
  await expect(button(withoutWorker, '새 이벤트').first()).toBeVisible();

  await expect(home.getByTestId(NEXT_RELEASE)).toHaveCount(0);
  await server.stop();
  await home.reload();
  await expect(tab(home.getByTestId(NEXT_RELEASE), '호스트')).toBeVisible();
  await expect(page.getByTestId(NEXT_RELEASE)).toHaveCount(0);
  await expect(message).toHaveValue('조금 늦어요');
});

test("the sign-in screen's download is small, and a guest's has no host's screen, scanner, calendar or Sentry", () => {
  const html = readFileSync(`${BUILD_FOLDER}/index.html`, 'utf8');
  const named = pattern => html.match(pattern).map(path => BUILD_FOLDER + path);
  const first = named(/(?<=<script src=")[^"]+/g);
  const second = named(/(?<="second-download" content=")[^"]+/g);
  const all = listFiles(BUILD_FOLDER);
  const bytes = [...first, ...all.filter(file => file.endsWith('.ttf'))]
    .map(file => statSync(`${file}.br`).size)
    .reduce((sum, size) => sum + size);
  expect(bytes).toBeLessThan(FIRST_DOWNLOAD_BYTES);

  const partsIn = files => {
    const code = files.map(file => readFileSync(file, 'utf8')).join('');
    return [
      'host.week.',
      'onlyInvert',
      'stylesheet.calendar.main',
      '__SENTRY__',
    ].filter(sign => code.includes(sign));
  };
  expect(partsIn([...first, ...second])).toEqual([]);
  // A build with no DSN has no Sentry at all.
  expect(
    partsIn(all.filter(file => file.endsWith('.js'))).length,
  ).toBeGreaterThan(2);
});

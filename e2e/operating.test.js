import {openRoom} from '../server/chat/chat.testkit.js';
import {sendMessage} from '../server/chat/send.js';
import {queryBuilder} from '../server/db/database.js';
import {migrate} from '../server/db/migrate.js';
import {
  CLIENT_ID,
  startProduction,
} from '../server/production/production.testkit.js';
import {openTestDatabase} from '../server/testkit/database.js';
import {expect, test} from './testkit/index.js';

// In place of Google's script: a button that hands over the token.
const googleScript = idToken => `
  let options;
  window.google = {accounts: {id: {
    initialize: given => (options = given),
    renderButton(element) {
      const button = element.appendChild(document.createElement('button'));
      button.textContent = options.client_id;
      button.onclick = () => options.callback({credential: '${idToken}'});
    },
  }}};`;

test("production signs a browser in through Google's button, and runs no inline script", async ({
  page,
}) => {
  const {pool, close} = await openTestDatabase();
  await migrate(queryBuilder(pool), 'demo');
  const production = await startProduction({pool});
  try {
    await production.guest('returning');
    const body = googleScript(await production.idTokenFor('returning'));
    await page.route(
      url => url.origin !== production.url,
      route => route.fulfill({contentType: 'text/javascript', body}),
    );
    await page.goto(production.url);
    await page.getByRole('button', {name: CLIENT_ID}).click();
    await expect(page.getByRole('tab').first()).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab').first()).toBeVisible();
    await expect(page.addScriptTag({content: 'void 0'})).rejects.toThrow(
      /Content Security Policy/,
    );
  } finally {
    await page.close();
    await production.close();
    await close();
  }
});

test('told to resync, an open room fetches the message that never arrived', async ({
  server,
  openApp,
}) => {
  const {id: roomId, host, guests} = await openRoom(server, ['봄날']);
  const page = await openApp(guests[0], {path: `/app/chats/${roomId}`});
  await expect.poll(() => server.app.io.sockets.sockets.size).toBe(3);
  await host.say(roomId, '먼저');
  await expect(page.getByText('먼저')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const cutOff = {...server.ctx, live: {toUsers() {}}};
  await sendMessage(cutOff, {
    viewer: host.user,
    now: server.ctx.clock.now(),
    body: {roomId, text: '놓친 메시지', clientId: 'missed'},
  });
  await expect(page.getByText('놓친 메시지')).toHaveCount(0);
  server.app.io.emit('resync', {afterMs: 0});
  await expect(page.getByText('놓친 메시지')).toBeVisible();
});

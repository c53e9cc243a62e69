import {withQuery} from '../server/payments/testkit/processor.js';
import {useStandIn} from '../server/payments/testkit/standIns.js';
import {payButton, unpaidParty} from './applying.testkit.js';
import {expect, test as base} from './testkit/index.js';
import {button, see} from './testkit/locators.js';

const test = base.extend({
  async standIn({server}, use) {
    const cleanUps = [];
    const hooks = {after: cleanUp => cleanUps.push(cleanUp)};
    await use(style => useStandIn(hooks, server, style));
    await Promise.all(cleanUps.map(cleanUp => cleanUp()));
  },
});

for (const [style, how] of [
  ['keyed', 'returns by POST'],
  ['capturing', 'starts from a script'],
]) {
  test(`a processor that ${how} shows its failure code, then gives the seat`, async ({
    server,
    openApp,
    standIn,
  }) => {
    const processor = await standIn(style);
    const {guest, id, path} = await unpaidParty(server, {
      approval: 'instant',
      title: '"></script>금요일 파티',
    });
    const page = await openApp(guest, {path});
    await page.route(
      ({origin, pathname}) =>
        origin === processor.url && pathname.startsWith('/pay'),
      route =>
        route.continue({
          url: withQuery(route.request().url(), {card: 'stolen'}),
        }),
      {times: 1},
    );
    await payButton(page).click();
    await see(page, /오류 코드 CARD_7731/);
    await button(page, '다시 시도').click();
    await see(page, '참가가 확정됐어요');
    expect(processor.booksOf({id})).toEqual([30000, 0]);
  });
}

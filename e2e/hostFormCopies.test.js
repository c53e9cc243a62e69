import {hoursAfter} from '../server/testkit/client.js';
import {TEST_START} from '../server/testkit/server.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog, fill, see} from './testkit/locators.js';

const stored = (host, {id}) => host.get(`/host/events/${id}`);

test('eight weekly events are copied for four weeks, one gets more days, and an edit is carried', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const events = [];
  for (let number = 1; number <= 8; number++) {
    events.push(
      await server.event(host, {
        title: `파티 ${number}`,
        startsAt: hoursAfter(TEST_START, 100 + number / 2),
      }),
    );
  }
  const copiesOf = async ({id}) =>
    (await host.get(`/host/events/${id}/copies`)).items;
  const daysOf = async event =>
    (await copiesOf(event)).map(({startsAt}) => startsAt.slice(5, 10));
  const fridays = ['03-12', '03-19', '03-26', '04-02'];

  const page = await openApp(host, {path: '/app/host'});
  await button(page, /여러 날짜에 복사/).click();
  await expectAccessible(page);
  await button(page, '일정 32개 공개하기').dblclick();
  await see(page, '일정 32개를 공개했어요.');
  for (const event of events) expect(await daysOf(event)).toEqual(fridays);

  const [first] = events;
  await page.goto(`/app/host/events/${first.id}`);
  await button(page, /여러 날짜에 복사/).click();
  await page.getByRole('radio', {name: '2주'}).click();
  for (const name of ['토', '4월 9일 금요일', '4월 14일 수요일']) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await expectAccessible(page);
  await button(page, '일정 4개 공개하기').click();
  await button(page, '내용 수정').click();
  expect(await daysOf(first)).toEqual([
    ...fridays,
    '04-03',
    '04-10',
    '04-14',
    '04-16',
  ]);

  await fill(page, {정원: '24'});
  await button(page, '저장').click();
  await button(page, /이후 일정 8개도 함께/).click();
  await see(page, '저장했어요');
  for (const copy of await copiesOf(first)) {
    expect(await stored(host, copy)).toMatchObject({
      ...copy,
      capacity: 24,
      termsVersion: 1,
    });
  }
});

test('a copy is saved as a draft for next week, then published, closed and reopened', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {feeKrw: 20000, address: '예시로 1'});
  const page = await openApp(host, {path: `/app/host/events/${event.id}`});
  await button(page, '다른 날짜로 복사').click();
  await button(page, '임시 저장').click();
  await see(page, '아직 스태프만 볼 수 있어요');
  const [copy] = (await host.get('/host/events?segment=drafts')).items;
  expect(copy).toMatchObject({
    startsAt: '2027-03-12T07:00:00.000Z',
    feeKrw: 20000,
    address: '예시로 1',
    refundRules: event.refundRules,
  });
  for (const [action, agree, status] of [
    ['공개하기', '공개하기', 'open'],
    ['신청 마감하기', '마감하기', 'closed'],
    ['신청 다시 받기', '다시 받기', 'open'],
  ]) {
    await button(page, action).click();
    await button(dialog(page), agree).click();
    await expect
      .poll(async () => (await stored(host, copy)).status)
      .toBe(status);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

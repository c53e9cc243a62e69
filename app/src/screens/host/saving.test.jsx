import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {hoursAfter} from '../../../../server/testkit/client.js';
import {network, renderApp, restartApp, server} from '../../../testkit';

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = async words => fireEvent.press(await screen.findByText(words));
const untilFailed = () => screen.findByText(/연결을 확인/);

function loseAllWordOf(call) {
  network.loseReply(call);
  network.refuse('GET /writes', 404);
}

async function publishUnheard() {
  const host = await server.host();
  const params = {copyOf: (await server.event(host)).id};
  await renderApp(host, 'EventForm', params);
  await screen.findByText('공개하기');
  type('제목', '첫 제목');
  loseAllWordOf('POST /host/events');
  await press('공개하기');
  await untilFailed();
  const made = async () => (await host.get('/host/events')).items.slice(1);
  return {host, params, made};
}

test("saving again after a lost reply keeps a colleague's edit", async () => {
  const {host, made} = await publishUnheard();
  await host.patch(`/host/events/${(await made())[0].id}`, {capacity: 30});
  type('제목', '고친 제목');
  await press('공개하기');
  await screen.findByText('수정 전: 20');
  await press('저장');
  await waitFor(async () =>
    expect(await made()).toMatchObject([{title: '고친 제목', capacity: 30}]),
  );
});

test('a form restored after its save went through unheard does not write over that event', async () => {
  const {params, made} = await publishUnheard();
  await restartApp('EventForm', params);
  await screen.findByDisplayValue('첫 제목');
  type('제목', '다른 이벤트');
  await press('공개하기');
  await press('하나 더 만들기');
  await screen.findByText('신청 받는 중');
  expect((await made()).map(({title}) => title).sort()).toEqual([
    '다른 이벤트',
    '첫 제목',
  ]);
});

test.each([
  ['임시 저장', '공개하기'],
  ['공개하기', '임시 저장'],
])(
  '%s with its reply lost, an edit, then %s: one event, as last typed',
  async (first, second) => {
    const host = await server.host();
    const original = await server.event(host);
    await renderApp(host, 'EventForm', {copyOf: original.id});
    loseAllWordOf('POST /host/events');
    await press(first);
    await untilFailed();
    type('제목', '고친 제목');
    await press(second);
    await screen.findByText('신청 받는 중');

    const titlesIn = async segment =>
      (await host.get(`/host/events?segment=${segment}`)).items.map(
        ({title}) => title,
      );
    expect(await titlesIn('upcoming')).toEqual([original.title, '고친 제목']);
    expect(await titlesIn('drafts')).toEqual([]);
  },
);

test('after a lost reply, a corrected refund is not paid on top of the first without a word', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host, {feeKrw: 30000});
  const {id} = await server.ticket(host, guest, event);
  const refundedKrw = async () =>
    (await host.get(`/demo/gateway/${id}`)).refundedKrw;
  await renderApp(host, 'Takings', {eventId: event.id});
  fireEvent.press(await screen.findByLabelText('봄날 환불'));
  loseAllWordOf('POST /payments');
  type('환불할 금액', '5000');
  await press('5,000원 환불하기');
  await untilFailed();
  await screen.findByText('다시 시도');
  type('환불할 금액', '6000');
  await press('6,000원 환불하기');
  await screen.findByText(/그사이 환불된 금액이 있어요/);
  expect(await refundedKrw()).toBe(5000);

  await press('6,000원 환불하기');
  await waitFor(async () => expect(await refundedKrw()).toBe(11000));
});

test('a move says who can no longer cancel, and promises them nothing', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(host, {startsAt, feeKrw: 30000});
  const {qr} = await server.ticket(host, guest, event);
  await host.post('/checkins', {eventId: event.id, qr});
  await renderApp(host, 'EventForm', {eventId: event.id});
  await screen.findByText('저장');
  type('장소 이름', '옥상달');
  await press('저장');
  await press('다른 곳으로 옮겼어요');
  await screen.findByText(
    /^신청자 1명에게 변경 알림이 가요. 1명은 이미 체크인/,
  );
});

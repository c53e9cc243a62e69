import notifee from '@notifee/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openAuthSessionAsync} from 'expo-web-browser';
import {Linking, Platform} from 'react-native';
import {network, renderApp, server} from '../../../testkit';
import ko from '../../locales/ko';
import {go, navigationRef} from '../../navigation/go';

const press = async text => fireEvent.press(await screen.findByText(text));

async function party(changes) {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  return {host, guest, event: await server.event(host, changes)};
}

let startedAt;
beforeAll(async () => (startedAt = await server.now()));
afterEach(() => server.setClock(startedAt));

test('a free application checks its message, is sent, and then asks to notify', async () => {
  const {guest, event} = await party();
  await renderApp(guest, 'Apply', {eventId: event.id});
  await press(ko.apply.agreeFree);
  const message = screen.getByLabelText(ko.apply.message);
  fireEvent.changeText(message, '가'.repeat(501));
  await press(ko.apply.submitFree);
  await screen.findByText('500자까지 입력할 수 있어요.');
  expect(network.callsTo('POST /applications')).toEqual([]);

  notifee.requestPermission.mockClear();
  fireEvent.changeText(message, '반가워요');
  await press(ko.apply.submitFree);
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('Event'),
  );
  await waitFor(() =>
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1),
  );
  const {items} = await guest.get('/applications');
  expect(items).toMatchObject([
    {status: 'pending_review', message: '반가워요'},
  ]);
});

test('someone who cannot join is told why in place of the button', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const paid = changes => server.event(host, {feeKrw: 30_000, ...changes});
  const events = {
    gender_not_admitted: await paid({
      genders: {female: {capacity: 0}, male: {capacity: 20}},
    }),
    birth_year_out_of_range: await paid({
      genders: {female: {bornFrom: 1997}, male: {}},
    }),
    applications_closed: await paid(),
    declined_before: await paid(),
    already_applied: await paid(),
  };
  await host.patch(`/host/events/${events.applications_closed.id}`, {
    status: 'closed',
  });
  const declined = await server.apply(guest, events.declined_before);
  await host.post(`/host/applications/${declined.id}/reject`);
  await server.apply(guest, events.already_applied);

  await renderApp(guest);
  for (const [code, {id}] of Object.entries(events)) {
    act(() => go('Apply', {eventId: id}));
    await screen.findByText(ko.event.errors[code]);
    expect(screen.queryByText(ko.apply.submitPaid)).toBeNull();
    act(() => navigationRef.goBack());
  }
});

test('a lowered fee can be taken up after the event has closed to newcomers', async () => {
  const {host, guest, event} = await party({feeKrw: 30_000});
  const {id} = await guest.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  await host.patch(`/host/events/${event.id}`, {
    feeKrw: 20_000,
    status: 'closed',
  });
  await renderApp(guest, 'Payment', {applicationId: id});
  await press(ko.apply.pay.toNewTerms);
  await press(ko.apply.agreePaid);
  await press(ko.apply.submitPaid);
  await screen.findByText('20,000원 결제하기');
});

test('a running bar promises no refund that needs a cancellation', async () => {
  const startMs = Date.parse(await server.now()) + 60_000;
  const [startsAt, endsAt] = [startMs, startMs + 10_800_000].map(ms =>
    new Date(ms).toISOString(),
  );
  const bar = {
    startsAt,
    endsAt,
    applyUntil: endsAt,
    feeKrw: 30_000,
    refundInReview: true,
    waitingList: true,
    capacity: 1,
  };
  const {host, guest, event} = await party(bar);
  const full = await server.event(host, bar);
  await server.ticket(host, await server.guest(), full);
  await server.setClock(startsAt);
  await renderApp(guest, 'Apply', {eventId: event.id});
  await screen.findByText(ko.event.refund.title);
  expect(screen.queryByText(ko.myEvents.fullRefund.in_review)).toBeNull();
  act(() => navigationRef.goBack());
  act(() => go('Apply', {eventId: full.id}));
  await screen.findByText(ko.apply.wait.afterStart);
});

test('the device is set to remind when an answer is due and when a wait ends', async () => {
  const {host, guest, event} = await party();
  const full = await server.event(host, {capacity: 2, waitingList: true});
  for (const other of [await server.guest(), await server.guest()])
    await server.ticket(host, other, full);
  const inReview = await server.apply(guest, event);
  const waitUntil = new Date(Date.parse(full.startsAt) - 3_600_000);
  const waiting = await guest.post('/applications', {
    eventId: full.id,
    conditionsAccepted: true,
    waitUntil,
  });
  notifee.createTriggerNotification.mockClear();
  await renderApp(guest);
  await waitFor(() =>
    expect(
      new Set(notifee.createTriggerNotification.mock.calls.map(([{id}]) => id)),
    ).toEqual(
      new Set([
        `answer_due:${inReview.id}:${Date.parse(event.startsAt)}`,
        `wait_ends:${waiting.id}:${waitUntil.getTime()}`,
      ]),
    ),
  );
});

// On Android the session's result and a link into the app both carry the token.
test('the checkout spends its token once', async () => {
  const {guest, event} = await party({feeKrw: 30_000});
  const {id} = await guest.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  const listen = jest.spyOn(Linking, 'addEventListener');
  listen.mockClear();
  await renderApp(guest, 'Payment', {applicationId: id});
  openAuthSessionAsync.mockImplementation(async (checkoutUrl, returnUrl) => {
    expect(returnUrl).toBe(`offlineparty://app/applications/${id}/pay`);
    const url = `${returnUrl}?methodToken=sandbox-ok`;
    if (Platform.OS === 'android') {
      listen.mock.calls.forEach(([, follow]) => follow({url}));
      await screen.findByText(ko.apply.pay.paid);
    }
    return {type: 'success', url};
  });
  await press('30,000원 결제하기');
  await screen.findByText(ko.apply.pay.paid);
  await act(() => openAuthSessionAsync.mock.results.at(-1).value);
  await screen.findByText(ko.apply.pay.paid);
  const charges = network
    .callsTo('POST /payments')
    .filter(({call}) => call === 'POST /payments');
  expect(charges).toHaveLength(1);
  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
    'Tabs',
    'Payment',
  ]);
});

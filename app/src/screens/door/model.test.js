// One device with two tabs works a door through random mishaps, against the real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import {shortCode} from '../../../../rules/ticket.js';
import {demoClient, hoursAfter} from '../../../../server/testkit/client.js';

const server = demoClient(process.env.TEST_SERVER_URL);
const GUESTS = 2;
const ADMITS = ['admitted', 'admitted_offline'];
const NO_REPLY = {httpStatus: 0, code: 'network'};

/** The door's own modules, loaded afresh, on the device's one storage and signal. */
async function openTab(device, list) {
  const tab = {list};
  const tellOthers = (row, json) =>
    device.tabs.forEach(other => other !== tab && other.hear(row, json));
  const fakes = {
    '@react-native-async-storage/async-storage': {
      ...AsyncStorage,
      setItem: (row, json) =>
        AsyncStorage.setItem(row, json).then(() => tellOthers(row, json)),
      removeItem: row =>
        AsyncStorage.removeItem(row).then(() => tellOthers(row, null)),
    },
    '../../services/storage/otherTabs': {
      onOtherTabWrite: hear => (tab.hear = hear),
    },
    '../../services/connection/network': {
      online: {get: () => device.hasSignal},
    },
    '../../services/connection/serverClock': {
      serverNow: () => (device.nowMs += 5000),
    },
    '../../services/signIn/session': {request: device.request},
  };
  jest.resetModules();
  for (const [path, fake] of Object.entries(fakes))
    jest.doMock(path, () => fake);
  await require('../../services/storage/userStore').openUserStore(
    device.host.id,
  );
  const {knownGuests} = require('../../store/door/knownCheckIns');
  return Object.assign(tab, {
    submit: require('../../store/door/submitScans').submitScans,
    unsent: require('../../store/door/unsentScans').readUnsentScans,
    guests: () => knownGuests(list.event.id, tab.list.guests),
    desk: require('./scanDesk').createScanDesk({
      eventId: list.event.id,
      getList: () => tab.list,
      feel: verdict => device.felt.push(verdict),
      onUnsaved: error => Promise.reject(error),
    }),
  });
}

async function openDevice(host, people) {
  const now = await server.now();
  const event = await server.event(host, {startsAt: hoursAfter(now, 1)});
  const device = {
    host,
    tickets: await Promise.all(
      people.map(person => server.ticket(host, person, event)),
    ),
    tabs: [],
    felt: [],
    inside: new Set(),
    hasSignal: true,
    fate: 'answered',
    nowMs: Date.parse(now),
    readList: () => host.get(`/host/events/${event.id}/door`),
    async request({method, url, data}) {
      if (!device.hasSignal || device.fate === 'never arrives') throw NO_REPLY;
      const {status, body} = await host.send(method, url, data);
      if (device.fate === 'reply lost') throw NO_REPLY;
      if (status >= 400) throw {httpStatus: status, ...body};
      return body;
    },
  };
  device.lists = [await device.readList()];
  while (device.tabs.length < 2)
    device.tabs.push(await openTab(device, device.lists[0]));
  return device;
}

const arrivedIds = guests =>
  new Set(
    guests.filter(guest => guest.checkedInAt).map(guest => guest.applicationId),
  );

const PROOFS = {
  qr: ({qr}) => ({qr}),
  list: ({id}) => ({applicationId: id}),
  code: ({checkInCode}) => ({code: shortCode(checkInCode)}),
};

const STEPS = {
  async scan(device, {desk}, {guest, proof}) {
    const ticket = device.tickets[guest];
    await desk.begin(PROOFS[proof](ticket));
    const [scan] = desk.scans.get();
    device.fate = 'answered';
    if (scan.verdict.code === 'no_reply')
      await (proof === 'code' ? desk.retry(scan) : desk.checkSavedList(scan));
    const canBeChecked = proof !== 'code' || device.hasSignal;
    const admits = ADMITS.includes(device.felt.at(-1).code);
    expect(admits).toBe(canBeChecked && !device.inside.has(ticket.id));
    if (admits) device.inside.add(ticket.id);
  },
  async undo(device, {desk}, {guest}) {
    const {id} = device.tickets[guest];
    if (!device.inside.has(id)) return;
    // The app finds out what became of a write whose reply was lost.
    if (device.fate === 'reply lost') device.fate = 'answered';
    const {ok} = await desk.undo(id, () =>
      device.request({method: 'DELETE', url: `/checkins/${id}`}).then(
        data => ({ok: true, data}),
        error => ({ok: false, error}),
      ),
    );
    if (ok) device.inside.delete(id);
  },
  async submit(device, tab) {
    expect((await tab.submit()).conflicted).toBe(0);
  },
  async refresh(device, tab) {
    if (!device.hasSignal) return;
    tab.list = await device.readList();
    device.lists.push(tab.list);
  },
  // Whichever list was saved last, however old.
  async restart(device, tab, {age}) {
    const list = device.lists[age % device.lists.length];
    device.tabs[device.tabs.indexOf(tab)] = await openTab(device, list);
  },
  signal(device) {
    device.hasSignal = !device.hasSignal;
  },
};

const anyStep = fc.record({
  kind: fc.constantFrom('scan', 'scan', 'undo', ...Object.keys(STEPS)),
  tab: fc.nat(1),
  guest: fc.nat(GUESTS - 1),
  proof: fc.constantFrom(...Object.keys(PROOFS)),
  fate: fc.constantFrom('answered', 'reply lost', 'never arrives'),
  age: fc.nat(9),
});

test('no admitted guest is ever forgotten, and none gets in twice', async () => {
  const host = await server.host();
  const people = await Promise.all(
    Array.from({length: GUESTS}, () => server.guest()),
  );

  async function workTheDoor(steps) {
    const device = await openDevice(host, people);
    for (const step of steps) {
      device.fate = step.fate;
      await STEPS[step.kind](device, device.tabs[step.tab], step);
      for (const tab of device.tabs)
        expect(arrivedIds(tab.guests())).toEqual(device.inside);
    }
    Object.assign(device, {hasSignal: true, fate: 'answered'});
    await STEPS.submit(device, device.tabs[0]);
    expect(device.tabs.flatMap(tab => tab.unsent())).toEqual([]);
    expect(arrivedIds((await device.readList()).guests)).toEqual(device.inside);
  }

  await fc.assert(
    fc
      .asyncProperty(
        fc.array(anyStep, {minLength: 40, maxLength: 40}),
        workTheDoor,
      )
      .beforeEach(() => AsyncStorage.clear()),
    {
      seed: 12,
      numRuns: Number(process.env.MODEL_RUNS ?? 8),
      endOnFailure: true,
    },
  );
});

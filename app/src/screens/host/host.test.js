import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import fc from 'fast-check';
import {launchImageLibrary} from 'react-native-image-picker';
import {server} from '../../../testkit';
import {exportFile} from '../../services/otherApps/fileExport';
import {pickPhotos} from '../../services/otherApps/photoPicker';
import {mergeEdits} from './form/formParts';
import {crossFieldErrors, fieldRules} from './form/formRules';
import {bodyOf, copyValues, valuesOf} from './form/formValues';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn((folder, name) => ({
    uri: `file:///cache/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const START_MS = Date.parse('2027-03-05T13:00:00Z');
const minutes = (min, max) => fc.integer({min, max}).map(n => n * 60_000);
const maybe = values => fc.option(values, {nil: undefined, freq: 2});
const fee = fc.integer({min: 1000, max: 200_000});

// Events as any client of the API may make them: with seconds, odd deadlines, or over several days.
const storedEvents = fc
  .record({
    startMs: fc.integer({min: START_MS, max: START_MS + 86_400_000}),
    lengthMs: minutes(90, 4000),
    applyLeadMs: minutes(-90, 600),
    answerLeadMs: maybe(minutes(1, 600)),
    feeKrw: fee,
    maleFeeKrw: maybe(fee),
    doorFeeKrw: maybe(fee),
    maleDoorFeeKrw: maybe(fee),
    bornFrom: maybe(fc.integer({min: 1970, max: 2005})),
    femaleSeats: maybe(fc.integer({min: 0, max: 20})),
  })
  .map(({startMs, femaleSeats, ...drawn}) => {
    const at = offsetMs => new Date(startMs + offsetMs).toISOString();
    return {
      startsAt: at(0),
      endsAt: at(drawn.lengthMs),
      applyUntil: at(-drawn.applyLeadMs),
      answerBy: at(-(drawn.answerLeadMs ?? 0)),
      feeKrw: drawn.feeKrw,
      doorFeeKrw: drawn.doorFeeKrw,
      questions: ['어떤 일을 하세요?'],
      genders: {
        female: {capacity: femaleSeats, bornFrom: drawn.bornFrom},
        male: {
          capacity: femaleSeats === undefined ? undefined : 20 - femaleSeats,
          feeKrw: drawn.maleFeeKrw,
          doorFeeKrw: drawn.maleDoorFeeKrw,
        },
      },
    };
  });

test('opening an event in the form and saving it changes nothing for guests', async () => {
  const host = await server.host();
  for (const changes of fc.sample(storedEvents, {seed: 4, numRuns: 15})) {
    const event = await server.event(host, {...changes, status: 'draft'});
    const values = valuesOf(event);
    await fieldRules.validate(values);
    expect(crossFieldErrors(values)).toEqual({});
    const saved = await host.patch(
      `/host/events/${event.id}`,
      bodyOf(values, event),
    );
    expect(saved.termsVersion).toBe(event.termsVersion);
    expect(valuesOf(saved)).toEqual(values);
  }
});

test("a colleague's changes are theirs only, however either side spelled things", async () => {
  const host = await server.host();
  const event = await server.event(host, {feeKrw: 30000});
  const base = valuesOf(event);
  const mine = {
    ...base,
    startTime: '오후 4시',
    feeKrw: '3만원',
    venueName: '옥상달',
  };
  const theirs = valuesOf(
    await host.patch(`/host/events/${event.id}`, {
      status: 'closed',
      address: '예시로 1',
      startsAt: new Date(Date.parse(event.startsAt) + 3_600_000).toISOString(),
      feeKrw: 0,
    }),
  );
  const {values, changes} = mergeEdits({base, mine, theirs});
  expect(changes).toMatchObject(
    ['status', 'address', 'schedule', 'price'].map(name => ({
      name,
      clashes: false,
    })),
  );
  expect(values).toEqual({...theirs, venueName: '옥상달'});
});

test('a copy falls on the next such weekday that is still ahead', async () => {
  const event = await server.event(await server.host(), {
    startsAt: new Date(START_MS).toISOString(),
    status: 'draft',
  });
  const dayAt = now => copyValues(event, Date.parse(now)).day;
  expect(dayAt('2027-02-01T00:00:00Z')).toBe('2027-03-12');
  expect(dayAt('2027-03-19T12:59:00Z')).toBe('2027-03-19');
  expect(dayAt('2027-03-19T13:00:00Z')).toBe('2027-03-26');
});

test("a phone's picker is asked for JPEG, and its dismissal is no error", async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await pickPhotos(3)).toEqual([]);
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 3,
    assetRepresentationMode: 'compatible',
  });
  launchImageLibrary.mockResolvedValueOnce({errorCode: 'others'});
  await expect(pickPhotos(1)).rejects.toEqual({code: 'picker_failed'});
});

test("a phone shares an export's bytes untouched", async () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61);
  await exportFile('guests.csv', bytes.buffer);
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith(bytes);
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/guests.csv');
});

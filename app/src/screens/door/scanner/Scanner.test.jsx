import {render, waitFor} from '@testing-library/react-native';
import {camera, resetCamera, showToCamera} from '../camera.testkit';
import {findGuests} from '../findGuests';
import {createRepeatGate, TICK_MS} from '../repeatGate';
import Scanner from './Scanner';

jest.unmock('react-native-vision-camera');
jest.mock(
  'react-native-nitro-modules',
  () => require('../camera.testkit').nitroModules,
);

describe('the scanner', () => {
  function open(phone) {
    resetCamera(phone);
    const heard = {onCodes: jest.fn(), onState: jest.fn()};
    const {rerender} = render(<Scanner active {...heard} />);
    return {
      ...heard,
      change: props => rerender(<Scanner active {...heard} {...props} />),
      reaches: state =>
        waitFor(() => expect(heard.onState).toHaveBeenLastCalledWith(state)),
    };
  }

  test('asks once, reads QRs, works the torch, and stops when it is left', async () => {
    const scanner = open({permission: 'not-determined'});
    await scanner.reaches({hasTorch: true});
    expect(scanner.onState).not.toHaveBeenCalledWith({problem: 'denied'});
    const {outputs} = camera;
    scanner.change({torch: true});
    await waitFor(() => expect(camera.torchModes).toEqual(['off', 'on']));
    showToCamera('one', 'two');
    expect(scanner.onCodes).toHaveBeenCalledWith(['one', 'two']);
    expect(camera.outputs).toBe(outputs);
    scanner.change({active: false});
    expect(camera.running).toBe(false);
  });

  test('never sets a torch that the camera lacks', async () => {
    const scanner = open({
      device: {id: 'plain', position: 'back', hasTorch: false},
    });
    await waitFor(() => expect(camera.running).toBe(true));
    scanner.change({torch: true});
    await scanner.reaches({hasTorch: false});
    expect(camera.torchModes).toEqual([]);
  });

  test.each([
    ['denied', {permission: 'not-determined', answerToRequest: 'denied'}],
    ['absent', {device: undefined}],
    ['failed', {isBroken: true}],
  ])('reports a camera that is %s', async (problem, phone) => {
    await open(phone).reaches(expect.objectContaining({problem}));
    expect(camera.running).toBe(false);
  });
});

test('a QR is new once while in view, and again after a second out of it', () => {
  const gate = createRepeatGate();
  const seenAfter = (ms, text = 'A') => {
    for (let passedMs = 0; passedMs < ms; passedMs += TICK_MS) gate.tick();
    return gate.isNew(text);
  };
  expect(seenAfter(0)).toBe(true);
  expect([500, 500, 500, 700].map(ms => seenAfter(ms))).not.toContain(true);
  expect([seenAfter(0, 'B'), seenAfter(0)]).toEqual([true, false]);
  expect(seenAfter(1000)).toBe(true);
});

test.each([
  ['ㅂㄴ', ['바나나', '봄날', '봄날의 곰']],
  ['봄나', ['봄날', '봄날의 곰']],
  ['봄날의곰'.normalize('NFD'), ['봄날의 곰']],
  ['ㅄ', ['별사탕']],
  [' ＭＯＯＮ ', ['Moon7']],
  ['%', []],
])('searching the guest list for "%s"', (search, names) => {
  const guests = ['봄날의 곰', 'Moon7', '별사탕', null, '봄날', '바나나'].map(
    nickname => ({nickname}),
  );
  expect(findGuests(guests, search).map(guest => guest.nickname)).toEqual(
    names,
  );
});

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {openAuthSessionAsync} from 'expo-web-browser';
import {useState} from 'react';
import {Share} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import Modal from 'react-native-modal';
import {presentSystemScreen} from '../../../testkit/nativeModal';
import {fieldCommands} from '../../../testkit/nativeTextInput';
import {openCheckout} from '../../services/otherApps/checkout';
import {pickPhotos} from '../../services/otherApps/photoPicker';
import {shareLink} from '../../services/otherApps/share';
import {chooseAction, confirm} from './ask';
import ModalHost from './ModalHost';
import Sheet from './Sheet';
import TextField from '../forms/TextField';
import {toast} from '../feedback/toast';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function Draft() {
  const [text, setText] = useState('');
  return (
    <TextField label="메모" limit={2} value={text} onChangeText={setText} />
  );
}

test('a dialog over a sheet shares its modal, and the sheet keeps what was typed', async () => {
  render(
    <>
      <Sheet title="신고" onClose={() => {}}>
        <Draft />
      </Sheet>
      <ModalHost />
    </>,
  );
  fireEvent.changeText(await screen.findByLabelText('메모'), '봄날의');
  let answer;
  act(() => {
    answer = confirm({title: '보낼까요?'});
  });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByLabelText('메모')).toBeNull();

  fireEvent.press(screen.getByText('취소'));
  expect(await answer).toBe(false);
  expect(screen.getByDisplayValue('봄날의').props.maxLength).toBeUndefined();
  expect(screen.getByText('3/2')).toBeOnTheScreen();
});

test('a toast raised as a sheet closes outlives the sheet', async () => {
  const page = open => (
    <>
      <Sheet visible={open} title="신고" onClose={() => {}} />
      <ModalHost />
    </>
  );
  render(page(true));
  await screen.findByText('신고');
  act(() => toast('신고했어요'));
  screen.rerender(page(false));
  await waitFor(() => expect(screen.queryByText('신고')).toBeNull());
  expect(screen.getByText('신고했어요')).toBeOnTheScreen();
});

function SheetWithField(fieldProps) {
  const [text, setText] = useState('');
  return (
    <Sheet title="신고" onClose={() => {}} onReset={() => setText('')}>
      <TextField
        label="메모"
        value={text}
        onChangeText={setText}
        {...fieldProps}
      />
    </Sheet>
  );
}

test('Hangul typed in a sheet is never written back, and a reset is', async () => {
  render(
    <>
      <SheetWithField />
      <ModalHost />
    </>,
  );
  const field = await screen.findByLabelText('메모');
  ['ㅂ', '보', '봄'].forEach((text, at) =>
    fireEvent(field, 'change', {nativeEvent: {text, eventCount: at + 1}}),
  );
  expect(field).toHaveDisplayValue('봄');
  expect(fieldCommands).toEqual([]);
  fireEvent.press(screen.getByText('초기화'));
  expect(fieldCommands).toEqual([['setText', '메모', '']]);
});

test('a field takes the focus once its sheet is up, and a long text does not grow it', async () => {
  render(
    <>
      <SheetWithField autoFocus multiline />
      <ModalHost />
    </>,
  );
  expect(fieldCommands).toEqual([]);
  await waitFor(() => expect(fieldCommands).toEqual([['focus', '메모']]));
  expect(screen.getByLabelText('메모')).toHaveStyle({
    height: expect.any(Number),
  });
});

test.each([
  ['the checkout', openAuthSessionAsync, () => openCheckout('there', 'back')],
  ['sharing', jest.spyOn(Share, 'share'), () => shareLink({url: 'there'})],
  ['the photo picker', launchImageLibrary, () => pickPhotos(1)],
])(
  '%s waits until the sheet that chose it is gone',
  async (name, native, open) => {
    native.mockImplementation(() => {
      expect(screen.queryByText('열기')).toBeNull();
      return presentSystemScreen(name, {});
    });
    render(<ModalHost />);
    const options = [{value: 'open', label: '열기'}];
    const opened = chooseAction({title: '메뉴', options}).then(open);
    fireEvent.press(await screen.findByText('열기'));
    await waitFor(() => expect(native).toHaveBeenCalledTimes(1));
    await opened;
  },
);

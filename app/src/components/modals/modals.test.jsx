import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import Modal from 'react-native-modal';
import {confirm} from './ask';
import ModalHost from './ModalHost';
import Sheet from './Sheet';
import TextField from '../forms/TextField';
import {toast} from '../feedback/toast';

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

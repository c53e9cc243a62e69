import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp, server} from '../../../testkit';

test('on a phone, a typed phrase finds an event, which is saved and opened', async () => {
  const guest = await server.guest();
  const {id} = await server.event(await server.host(), {
    title: '살구빛 저녁',
    type: 'solo_bar',
    doorFeeKrw: 15000,
  });
  await renderApp(guest);
  const tap = async label =>
    fireEvent.press(await screen.findByLabelText(label));

  await tap('지역, 업체, 이벤트 검색');
  fireEvent.changeText(await screen.findByRole('searchbox'), '살구빛 혼술');
  await screen.findByLabelText('혼술바 빼기');
  await tap('이벤트 1개 보기');
  await tap('살구빛 저녁 저장');
  await waitFor(async () =>
    expect((await guest.get('/events?saved=true')).items).toMatchObject([{id}]),
  );
  fireEvent.press(screen.getByText('살구빛 저녁'));
  expect(await screen.findByText('현장에서 결제')).toBeTruthy();
});

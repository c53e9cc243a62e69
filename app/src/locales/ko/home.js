export default {
  upcoming: '다가오는 이벤트',
  tonight: '오늘 밤 {{count}}개',
  seeAll: '모든 이벤트 보기',
  nextBanner: '{{number}} / {{total}}, 다음 배너',
  ticket: {today: '오늘의 티켓', used: '오늘의 티켓 · 입장 완료'},
  empty: {
    title: '아직 열린 이벤트가 없어요',
    hint: '새 이벤트가 올라오면 여기에 보여 드릴게요.',
  },
  errors: {},
};

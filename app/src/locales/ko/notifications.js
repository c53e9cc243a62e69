export default {
  title: '알림',
  channel: '이벤트 소식',
  unread: '안 읽음',
  periods: {today: '오늘', week: '최근 7일', earlier: '이전 알림'},
  amount: '환불 금액 {{amount}}',
  reason: '사유: {{reason}}',
  kinds: {
    approved: '참가가 승인됐어요',
    rejected: '이번에는 함께하지 못하게 됐어요',
    refund: '환불이 완료됐어요',
    reminder: '이벤트가 곧 시작돼요',
    event_cancelled: '이벤트가 취소됐어요',
    event_changed: '이벤트 시간이나 장소가 바뀌었어요',
    seat_open: '기다리던 자리가 났어요',
    message: '새 메시지가 있어요',
    new_application: '새 신청이 들어왔어요',
    report_resolved: '신고가 처리됐어요',
  },
  delete: {
    title: '알림 {{count}}개를 삭제할까요?',
    text: '삭제한 알림은 되돌릴 수 없어요.',
  },
  empty: {
    title: '알림이 없어요',
    hint: '신청 결과와 환불, 새 메시지 소식을 여기서 알려 드려요.',
  },
};

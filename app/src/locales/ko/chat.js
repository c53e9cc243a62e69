export default {
  delete: {
    title: '채팅 {{count}}개를 삭제할까요?',
    text: '이 기기의 목록에서만 사라져요. 새 메시지가 오면 다시 나타나요.',
  },
  empty: {
    title: '참여 중인 채팅이 없어요',
    hint: '신청이 승인되면 호스트, 참가자와 함께하는 채팅방이 열려요.',
  },
  noMessages: '아직 메시지가 없어요',
  sayHello: '먼저 인사를 건네 보세요.',
  unread: '안 읽은 메시지 {{count}}개',
  removed: '운영 정책에 따라 삭제된 메시지예요',
  members: '참여자',
  staff: '호스트',
  me: '나',
  menuOf: '{{name}} 님 메뉴',
  messageOf: '{{name}} 님의 메시지',
  menuHint: '신고, 차단 메뉴를 열어요',
  input: '메시지',
  placeholder: '메시지를 입력하세요',
  send: '보내기',
  sending: '보내는 중',
  failed: '전송 실패',
  resend: '다시 보내기',
  offline: '오프라인이라 메시지를 보낼 수 없어요.',
  unsentAtLogout: '보내지 못한 메시지 {{count}}개가 사라져요.',
  notOpen: '참여할 수 없는 채팅이에요',
  closed: {
    ended: '이벤트가 끝나고 48시간이 지나 읽기만 할 수 있어요.',
    cancelled:
      '이벤트가 취소되어 참가자가 모두 나갔어요. 이제 읽기만 할 수 있어요.',
    notMember: '참가가 승인된 동안에만 이 채팅에 참여할 수 있어요.',
  },
  errors: {
    rate_limited: '메시지를 너무 빨리 보내고 있어요. 잠시 후 다시 보내 주세요.',
    read_only: '이 채팅은 이제 읽기만 할 수 있어요.',
  },
};

export default {
  target: {
    user: '{{name}} 님',
    message: '{{name}} 님의 메시지',
    review: '{{name}} 님의 후기',
    event: '{{name}}',
  },
  reason: {
    abuse: '욕설·괴롭힘',
    sexual: '성적인 내용',
    spam: '스팸·광고',
    fraud: '사기·허위 정보',
    other: '기타',
  },
  status: {open: '검토 중', actioned: '조치 완료', dismissed: '위반 없음'},
  report: {
    action: '신고',
    actionName: '{{name}} 신고',
    title: {
      user: '사용자 신고',
      message: '메시지 신고',
      review: '후기 신고',
      event: '이벤트 신고',
    },
    reason: '신고 사유',
    detail: '자세한 내용 (선택)',
    note: '누가 신고했는지 상대에게 알리지 않아요. 처리 결과는 마이 > 내 신고에서 볼 수 있어요.',
    send: '신고하기',
    done: '신고를 접수했어요',
  },
  block: {
    action: '차단',
    title: '{{name}} 님을 차단할까요?',
    text: '이 사용자의 메시지와 후기가 보이지 않고, 알림도 오지 않아요. 상대에게는 알리지 않아요. 호스트가 자기 이벤트 채팅방에 쓴 메시지는 계속 보여요.\n\n내 참가가 확정된 이벤트에 이 사용자가 신청하면, 매니저에게 ‘참가자가 차단한 신청자’라는 표시가 보여요. 누가 차단했는지는 나오지 않아요.',
    actionName: '{{name}} 차단',
    done: '{{name}} 님을 차단했어요',
  },
  blocks: {
    title: '차단한 사용자',
    release: '차단 해제',
    releaseName: '{{name}} 차단 해제',
    released: '{{name}} 님의 차단을 해제했어요',
    empty: '차단한 사용자가 없어요',
    emptyHint: '채팅방의 메시지나 참여자 메뉴에서 차단할 수 있어요.',
  },
  reports: {
    title: '내 신고',
    empty: '신고한 내역이 없어요',
    emptyHint: '신고하면 여기에서 처리 상태를 볼 수 있어요.',
  },
  nudge: {
    title: '이대로 보낼까요?',
    text: '상대에게 상처가 될 수 있는 표현이 있어요. 욕설이나 비방은 신고되면 이용이 정지될 수 있어요.',
    edit: '고쳐 쓰기',
    send: '그대로 보내기',
  },
  errors: {
    too_many_reports:
      '신고는 24시간에 {{limit}}건까지 할 수 있어요. 급한 일은 마이 > 문의하기로 알려 주세요.',
    too_many_open_reports:
      '검토 중인 이벤트·후기 신고가 {{limit}}건 있어요. 처리된 뒤에 다시 신고할 수 있어요.',
    own_target: '나 자신이나 내가 쓴 글은 신고하거나 차단할 수 없어요.',
  },
};

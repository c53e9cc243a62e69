export default {
  roles: {manager: '매니저', door: '입장 스태프'},
  seeAll: '전체 보기',
  seeAllOf: '{{title}} 전체 보기',
  settings: '설정',
  account: '계정',
  language: '언어',
  deviceLanguage: '기기 설정 따르기',
  myBusiness: '우리 업체 프로필과 후기',
  pages: {
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    'child-safety': '아동 안전 기준',
    contact: '문의하기',
  },
  payments: {
    title: '결제·환불 내역',
    empty: '아직 결제한 이벤트가 없어요',
    authorized: '결제 확인 중',
    failed: '결제 실패',
    refunded: '{{amount}} 환불',
    refundOwed: '{{amount}} 환불 진행 중',
  },
  join: {
    title: '업체 스태프로 등록',
    text: '매니저나 운영팀이 보낸 초대 코드를 입력하면 호스트 탭이 열려요. 코드는 한 번만 쓸 수 있어요.',
    code: '초대 코드',
    action: '등록하기',
    done: '스태프로 등록했어요. 호스트 탭에서 시작하세요.',
  },
  team: {
    title: '스태프 관리',
    me: '나',
    suspended: '이용 정지',
    rights: {
      manager: '이벤트, 신청자, 환불, 정산, 스태프를 모두 관리해요.',
      door: '입장 확인과 채팅만 해요. 결제 내역과 신청 메시지는 볼 수 없어요.',
    },
    invite: '스태프 초대',
    chooseRole: '어떤 역할로 초대할까요?',
    inviteFor: {manager: '매니저 초대 코드', door: '입장 스태프 초대 코드'},
    howToJoin:
      '초대받은 사람이 마이 > 업체 스태프로 등록에서 이 코드를 입력하면 돼요.',
    codeLimits:
      '{{until}}까지 한 명만 쓸 수 있어요. 창을 닫으면 다시 볼 수 없으니 지금 복사해 두세요.',
    copy: '코드 복사',
    openInvites: '아직 쓰지 않은 초대',
    validUntil: '{{until}}까지',
    withdrawQuestion: '초대 코드를 삭제할까요?',
    withdrawEffect: '이미 전달한 코드도 쓸 수 없게 돼요.',
    change: '변경',
    removalEffect:
      '호스트 탭과 업체의 채팅방을 더 이상 쓸 수 없어요. 제출하지 않은 입장 기록이 있다면 먼저 제출해야 해요.',
    changes: {
      manager: {
        action: '매니저로 변경',
        question: '{{name}} 님을 매니저로 변경할까요?',
        done: '매니저로 변경했어요',
      },
      door: {
        action: '입장 스태프로 변경',
        question: '{{name}} 님을 입장 스태프로 변경할까요?',
        done: '입장 스태프로 변경했어요',
      },
      remove: {
        action: '내보내기',
        question: '{{name}} 님을 내보낼까요?',
        done: '{{name}} 님을 내보냈어요',
      },
      leave: {
        action: '업체에서 나가기',
        question: '업체에서 나갈까요?',
        done: '업체에서 나왔어요',
      },
    },
  },
  details: {
    title: '업체 정보 수정',
    description: '업체 소개',
    phone: '전화번호',
    phoneHint: '업체 프로필에 공개돼요.',
    badPhone: '02-000-0000처럼 지역번호부터 입력해 주세요.',
    rest: '업체 이름과 사업자 정보를 바꾸려면 운영팀에 문의해 주세요.',
    save: '저장',
    done: '업체 정보를 저장했어요',
  },
  deletion: {
    title: '계정 삭제',
    lead: '삭제하면 되돌릴 수 없어요',
    effects: {
      profile: '닉네임, 생년월일, 성별과 Google 계정 연결이 지워져요.',
      writing: '메시지와 후기는 ‘탈퇴한 사용자’가 쓴 글로 남아요.',
      pending: '대기 중인 신청은 취소되고, 각 이벤트의 규정대로 환불돼요.',
      payments: '결제 기록은 법에 따라 5년간 보관해요.',
    },
    underWay:
      '진행 중인 ‘{{title}}’의 티켓이 있어요. 지금 삭제하면 티켓과 채팅방이 사라지고, 환불되지 않아요.',
    phrase: '계정 삭제',
    prompt: '계속하려면 ‘{{phrase}}’라고 입력해 주세요',
    action: '영구 삭제하기',
    asGuest: '참가 확정',
    asCheckedIn: '체크인 완료',
    waitForStart:
      '체크인한 티켓은 취소할 수 없어요. 그 이벤트가 시작된 뒤에 계정을 삭제할 수 있어요.',
    asHost: '내가 마지막 매니저예요',
    done: '계정을 삭제했어요.',
  },
  errors: {
    invalid_invite: '코드가 틀렸거나, 이미 사용했거나, 기한이 지났어요.',
    last_manager:
      '매니저가 한 명은 있어야 해요. 다른 스태프를 먼저 매니저로 변경해 주세요.',
    too_many_invites:
      '쓰지 않은 초대는 {{limit}}개까지 둘 수 있어요. 하나를 삭제해 주세요.',
    already_staff: '이미 업체의 스태프로 등록되어 있어요.',
    deletion_blocked: '아래 이벤트를 먼저 취소해야 계정을 삭제할 수 있어요.',
  },
};

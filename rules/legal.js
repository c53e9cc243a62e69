// What Korea's e-commerce law has a marketplace say before a sale. The app and the
// server's pages show the same words. docs/operators/legal.md lists their sources.

const WORDS = {
  ko: {
    intermediary:
      '오프라인 파티는 통신판매중개자이며 통신판매의 당사자가 아니에요. 이벤트 정보와 진행, 환불에 대한 책임은 이벤트를 여는 업체에 있어요.',
    withdrawalTitle: '청약철회 안내',
    withdrawal: [
      '이벤트가 시작되거나 체크인하기 전까지 내 이벤트에서 취소할 수 있어요. 환불액은 신청할 때 본 환불 규정에 따라 정해지고, 결제한 수단으로 돌려드려요.',
      '전자상거래법에 따라 계약 내용을 받은 날부터 7일 안에 청약을 철회할 수 있어요. 다만 이벤트가 이미 시작됐거나, 시작이 임박해 자리를 다시 팔기 어려우면 철회가 제한될 수 있어요.',
      '이벤트가 안내와 다르게 진행됐다면 그날부터 3개월 안에, 그 사실을 알았거나 알 수 있었던 날부터 30일 안에 철회할 수 있어요.',
      '법에 따라 철회하면 3영업일 안에 환불하고, 늦어지면 법이 정한 지연배상금을 더해 드려요.',
      '환불 규정이 법에 따른 권리를 줄이지는 않아요. 법에 따른 철회나 분쟁은 업체 또는 운영자에게 알려 주세요.',
    ],
    operatorTitle: '운영자',
    noOperator: '운영자가 아직 연락처를 등록하지 않았어요.',
    labels: {
      name: '상호',
      representative: '대표자',
      registrationNumber: '사업자등록번호',
      mailOrderNumber: '통신판매업 신고',
      email: '이메일',
      phone: '전화',
      address: '주소',
    },
  },
  en: {
    intermediary:
      'Offline Party is a mail-order intermediary, not a party to the sale. The hosting business is responsible for an event’s information, for running it and for its refunds.',
    withdrawalTitle: 'Your right to withdraw',
    withdrawal: [
      'You can cancel in My events until the event starts or you check in. The refund follows the rules that you saw when applying, and goes back the way you paid.',
      'Korea’s e-commerce law lets you withdraw within 7 days of receiving the contract’s terms. That may be limited once the event has begun, or is so near that the seat can hardly be sold again.',
      'If the event was not as described, you can withdraw within 3 months of it, and within 30 days of when you knew or could have known.',
      'A withdrawal under the law is refunded within 3 business days, with statutory interest if it is late.',
      'Refund rules take nothing from your legal rights. To withdraw under the law, or to raise a dispute, contact the business or the operator.',
    ],
    operatorTitle: 'Operator',
    noOperator: 'The operator has not published contact details yet.',
    labels: {
      name: 'Name',
      representative: 'Representative',
      registrationNumber: 'Business number',
      mailOrderNumber: 'Mail-order filing',
      email: 'Email',
      phone: 'Phone',
      address: 'Address',
    },
  },
};

export const OPERATOR_DETAILS = Object.keys(WORDS.ko.labels);

/** The words above in 'ko' or 'en', with the details that the operator has set as `operator`: `{key, label, value}` each. */
export function saleNotice(language, operator = {}) {
  const {labels, ...words} = WORDS[language];
  return {
    ...words,
    operator: OPERATOR_DETAILS.filter(key => operator[key]).map(key => ({
      key,
      label: labels[key],
      value: operator[key],
    })),
  };
}

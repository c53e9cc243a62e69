import {stringify} from 'csv-stringify/sync';
import {sql} from 'kysely';
import {inKorea} from '../../rules/koreaTime.js';
import {NET_KRW} from '../applications/money.js';
import {WAITING_PLACE, applicationSql} from '../applications/predicates.js';
import {applicantsOf} from './applicants.js';
import {IS_EXPECTED} from './counts.js';
import {findOwnEvent} from './hostEvents.js';
import {TOTAL_NAMES, payerRows} from './takings.js';

export const LANGUAGES = ['ko', 'en'];

// Each in the order of LANGUAGES.
const WORDS = {
  nickname: ['닉네임', 'Nickname'],
  gender: ['성별', 'Gender'],
  birthYear: ['출생 연도', 'Birth year'],
  message: ['메시지', 'Message'],
  createdAt: ['신청 시각(한국)', 'Applied (Korea time)'],
  checkedInAt: ['입장 시각(한국)', 'Checked in (Korea time)'],
  paidAt: ['결제 시각(한국)', 'Paid (Korea time)'],
  status: ['신청 상태', 'Application'],
  amountKrw: ['결제액(원)', 'Charged (KRW)'],
  refundedKrw: ['환불 완료(원)', 'Refunded (KRW)'],
  refundOwedKrw: ['환불 처리 중(원)', 'Owed (KRW)'],
  netKrw: ['순매출(원)', 'Net (KRW)'],
  providerRef: ['결제 번호', 'Payment reference'],
  guestNumber: ['참가 번호', 'Guest number'],
  waitingPlace: ['대기 순번', 'Waiting place'],
  heldUntil: ['자리 확보 기한(한국)', 'Seat held until (Korea time)'],
  doorFeeKrw: ['현장 결제(원)', 'Door fee (KRW)'],
  startsAt: ['시작 시각(한국)', 'Start (Korea time)'],
  title: ['이벤트', 'Event'],
  paymentCount: ['결제 건수', 'Payments'],
  checkedInCount: ['입장 인원', 'Checked in'],
  total: ['합계', 'Total'],
  deleted: ['탈퇴한 사용자', 'Deleted user'],
  female: ['여성', 'Female'],
  male: ['남성', 'Male'],
  pending_payment: ['결제 대기', 'Unpaid'],
  pending_review: ['승인 대기', 'In review'],
  approved: ['승인', 'Approved'],
  rejected: ['거절', 'Declined'],
  cancelled: ['취소', 'Cancelled'],
  refunded: ['환불', 'Refunded'],
};

// A total is headed like the amounts that it adds up.
const SUMMED = {
  chargedKrw: 'amountKrw',
  owedKrw: 'refundOwedKrw',
  doorKrw: 'doorFeeKrw',
};

const wordIn = (lang, key) =>
  WORDS[SUMMED[key] ?? key]?.[LANGUAGES.indexOf(lang)];

// Excel would turn 007 into 7 and 3-1 into a date, quoted or not.
const READS_AS_NUMBER = /^[.(]?\d[\d\s.,:/()%e+-]*$/i;

// Excel takes a file for UTF-8 only when it starts with the byte order mark.
const FOR_EXCEL = {
  bom: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    date: instant => inKorea(instant).format('YYYY-MM-DD HH:mm'),
    string: words => (READS_AS_NUMBER.test(words) ? `'${words}` : words),
  },
};

/** Each of `questions` adds a column of its answers. */
function toCsv(lang, rows, columns, questions = []) {
  const word = key => wordIn(lang, key);
  const lines = rows.map(row => {
    const worded = {
      ...row,
      nickname: row.nickname ?? word('deleted'),
      gender: word(row.gender),
      status: word(row.status),
    };
    return [
      ...columns.map(key => worded[key]),
      ...questions.map(
        question => row.answers[row.questions.indexOf(question)],
      ),
    ];
  });
  return stringify([[...columns.map(word), ...questions], ...lines], FOR_EXCEL);
}

/** Only the sheet's own columns: each value that is read costs parsing. */
const readSheet = (db, applicants, columns, sortedBy) =>
  db
    .selectFrom(
      applicants
        .select(['a.seq', sql`coalesce(${NET_KRW}, 0)`.as('netKrw')])
        .as('sheet'),
    )
    .select(columns)
    .orderBy(sortedBy)
    .orderBy('seq')
    .execute();

const fileNameFor = (name, {startsAt}) =>
  `${name}-${inKorea(startsAt).format('YYYYMMDD-HHmm')}.csv`;

const PERSON_COLUMNS = [
  'nickname',
  'gender',
  'birthYear',
  'createdAt',
  'checkedInAt',
  'netKrw',
  'message',
  'guestNumber',
  'doorFeeKrw',
];

/** A sheet of the applicants that `narrow` leaves, with their answers. */
const peopleSheet = (name, narrow, columns, sortedBy) => async (ctx, call) => {
  const event = await findOwnEvent(ctx, call);
  const rows = await readSheet(
    ctx.db,
    narrow(applicantsOf(ctx.db, event.id)),
    [...columns, 'questions', 'answers'],
    sortedBy,
  );
  // Each guest answered the questions as they stood when they applied.
  const questions = [...new Set(rows.flatMap(row => row.questions))];
  return {
    fileName: fileNameFor(name, event),
    csv: toCsv(call.query.lang, rows, columns, questions),
  };
};

export const guestSheet = peopleSheet(
  'guests',
  rows => rows.where(IS_EXPECTED),
  PERSON_COLUMNS,
  'nickname',
);

export const applicantSheet = peopleSheet(
  'applicants',
  rows =>
    rows
      .select(WAITING_PLACE.as('waitingPlace'))
      .where(applicationSql.isActive('a')),
  [...PERSON_COLUMNS, 'status', 'waitingPlace', 'heldUntil'],
  'createdAt',
);

export async function takingsSheet(ctx, call) {
  const event = await findOwnEvent(ctx, call);
  const columns = [
    'paidAt',
    'nickname',
    'gender',
    'status',
    'amountKrw',
    'refundedKrw',
    'refundOwedKrw',
    'netKrw',
    'providerRef',
  ];
  const rows = await readSheet(
    ctx.db,
    payerRows(ctx.db, event.id),
    columns,
    'paidAt',
  );
  return {
    fileName: fileNameFor('takings', event),
    csv: toCsv(call.query.lang, rows, columns),
  };
}

/** A line for each event of loadStatement's answer, and one for the month. */
export const statementSheet = ({events, month, ...totals}, lang) => ({
  fileName: `statement-${month}.csv`,
  csv: toCsv(
    lang,
    [...events, {...totals, title: wordIn(lang, 'total')}],
    ['startsAt', 'title', ...TOTAL_NAMES],
  ),
});

export const sendSheet = (reply, {fileName, csv}) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csv);

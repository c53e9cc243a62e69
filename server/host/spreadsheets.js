import {stringify} from 'csv-stringify/sync';
import {sql} from 'kysely';
import {inKorea} from '../../rules/koreaTime.js';
import {applicationSql} from '../applications/predicates.js';
import {NET_KRW} from '../payments/sums.js';
import {applicantRows} from './applicants.js';
import {findOwnEvent} from './hostEvents.js';
import {payerRows} from './takings.js';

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

export const SHEETS = {
  guests: {
    rowsOf: (db, eventId) =>
      applicantRows(db, eventId).where(applicationSql.hasTicket('a')),
    sortedBy: 'nickname',
    columns: [
      'nickname',
      'gender',
      'birthYear',
      'createdAt',
      'checkedInAt',
      'netKrw',
      'message',
    ],
  },
  takings: {
    rowsOf: payerRows,
    sortedBy: 'paidAt',
    columns: [
      'paidAt',
      'nickname',
      'gender',
      'status',
      'amountKrw',
      'refundedKrw',
      'refundOwedKrw',
      'netKrw',
      'providerRef',
    ],
  },
};

// Excel would turn 007 into 7 and 3-1 into a date, quoted or not.
const READS_AS_NUMBER = /^[.(]?\d[\d\s.,:/()%e+-]*$/i;

// Excel takes a file for UTF-8 only when it starts with the byte order mark.
const FOR_EXCEL = {
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    date: instant => inKorea(instant).format('YYYY-MM-DD HH:mm'),
    string: words => (READS_AS_NUMBER.test(words) ? `'${words}` : words),
  },
};

/** Only the sheet's own columns: each value that is read costs parsing. */
const readSheet = (db, {rowsOf, sortedBy, columns}, eventId) =>
  db
    .selectFrom(
      rowsOf(db, eventId)
        .select(['a.seq', sql`coalesce(${NET_KRW}, 0)`.as('netKrw')])
        .as('sheet'),
    )
    .select(columns)
    .orderBy(sortedBy)
    .orderBy('seq')
    .execute();

/** `{fileName, csv}` for one of SHEETS. */
export async function exportSheet(ctx, call, name) {
  const event = await findOwnEvent(ctx, call);
  const sheet = SHEETS[name];
  const word = key => WORDS[key]?.[LANGUAGES.indexOf(call.query.lang)];
  const rows = await readSheet(ctx.db, sheet, event.id);
  const records = rows.map(row => ({
    ...row,
    nickname: row.nickname ?? word('deleted'),
    gender: word(row.gender),
    status: word(row.status),
  }));
  return {
    fileName: `${name}-${inKorea(event.startsAt).format('YYYYMMDD-HHmm')}.csv`,
    csv: stringify(records, {
      ...FOR_EXCEL,
      columns: sheet.columns.map(key => ({key, header: word(key)})),
    }),
  };
}

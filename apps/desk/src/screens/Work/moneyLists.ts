import { offer } from '../../acts/ActButton';
import { owingWords, settleWithLeaver } from '../../acts/handoverActs';
import {
  creditDifference,
  explainDifference,
  refundDifference,
  remediesFor,
} from '../../acts/paymentActs';
import {
  findable,
  howLongAgo,
  linkTo,
  twoLines,
  when,
} from '../../common/cells';
import type { Columns } from '../../common/Table';
import type { Paging } from '../../hooks/usePages';
import { api } from '../../networking/api';
import type { Difference, PaymentFile } from '../../networking/records';
import { day, money, phone } from '../../utils/format';
import { paymentPage, supplyPage } from '../../utils/places';
import { failureOf } from '../Supply/wording';
import { workList } from './workList';

const UNDELIVERED: Columns<PaymentFile> = {
  Customer: file =>
    twoLines(
      linkTo(paymentPage(file.meterId, file.reference), file.customerName),
      file.consumerNumber,
    ),
  Payment: file =>
    twoLines(file.reference, file.paidAt && howLongAgo(file.paidAt)),
};

const Amount = {
  end: ({ amount, currency }: PaymentFile | Difference) =>
    money(amount, currency),
};

const DIFFERENCES: Record<Difference['kind'], string> = {
  WrongAmount: 'Another amount was paid than we asked for',
  Held: 'The gateway is holding it',
  UnknownPayment: 'We have no record of it',
  TakenBack: 'It was taken back at the gateway',
  UnknownMeter: 'It was paid for a meter that we do not know',
  NotCredited: 'It was settled, and never credited',
  LostCredit: 'A restored backup lacks this cash or goodwill',
  WrongAmountInFile: 'It was settled twice, or for another amount',
  TakenBackInFile: 'The processor returned money that is still credited',
  UnknownPaymentInFile: 'It was settled, and we have no record of it',
};

export const MONEY_LISTS = {
  refused: workList({
    name: 'Refused tokens',
    remedy:
      'These were paid for, and the meter will not take them. Finance can refund one, or count it as delivered if the meter already holds it.',
    load: (query: Paging) =>
      api.GET('/backoffice/undelivered-credit', {
        params: { query: { ...query, state: 'Failed' } },
      }),
    columns: {
      ...UNDELIVERED,
      Cause: failureOf,
      Amount,
      Remedy: { end: file => offer(remediesFor(file)) },
    },
  }),
  waiting: workList({
    name: 'Long-waiting tokens',
    remedy:
      'These were paid for over a day ago, and no meter has signed for them. Open one, ring the customer and read out the digits.',
    load: (query: Paging) =>
      api.GET('/backoffice/undelivered-credit', {
        params: { query: { ...query, state: 'Issued', waitingHours: 24 } },
      }),
    columns: {
      ...UNDELIVERED,
      'Meter last on network': file =>
        file.lastHeardAt ? howLongAgo(file.lastHeardAt) : 'Never',
      Amount,
    },
  }),
  differences: workList({
    name: 'Settlement differences',
    remedy:
      'The gateway or a settlement file shows money that our records do not explain. Finance credits it, refunds it, or says how it was put right. A payment that a file lacks shows only in its report under Uploads.',
    load: (query: Paging) =>
      api.GET('/backoffice/discrepancies', { params: { query } }),
    columns: {
      Payment: one =>
        twoLines(
          findable(one.reference) ?? one.gatewayRef,
          when(one.noticedAt),
        ),
      Difference: one => DIFFERENCES[one.kind],
      Amount,
      Remedy: {
        end: one =>
          offer({
            'Credit': one.canBeSettled && creditDifference(one),
            'Refund': one.canBeSettled && refundDifference(one),
            'Put right': explainDifference(one),
          }),
      },
    },
  }),
  owed: workList({
    name: 'Owed after a move',
    remedy:
      'These customers left with credit or a debt. Finance pays or collects it, then records that here.',
    load: (query: Paging) => api.GET('/backoffice/owed', { params: { query } }),
    columns: {
      Customer: one =>
        twoLines(
          linkTo(supplyPage(one.meterId), one.customerName),
          phone(one.mobile),
        ),
      Left: one => day(one.closedAt),
      Owed: { end: one => owingWords(one.owed) },
      Remedy: { end: one => offer({ Settle: settleWithLeaver(one) }) },
    },
  }),
};

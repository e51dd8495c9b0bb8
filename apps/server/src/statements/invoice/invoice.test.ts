import { moneyOf } from '@smart-gas-meter/domain/money';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addMeter, meterRow, testPlan } from '../../testing/testMeters';
import { postReadings } from '../../testing/testReadings';
import { startTestServer } from '../../testing/testServer';
import { statementsOf, sweepAt } from '../../testing/testStatements';
import { addUser } from '../../testing/testUsers';
import { typefaceFor } from './fonts';
import { describeInvoice } from './invoice';
import { invoicePdf } from './invoicePdf';
import { createPrinter } from './printer';
import { FULL_WIDTH, Sheet } from './sheet';

let server;
let meter;
let february;

beforeAll(async () => {
  server = await startTestServer();
  const dearer = {
    validFrom: '2027-02-15',
    ratePerScm: '52.35',
    fixedMonthly: '62',
  };
  meter = await addMeter(server, {
    customerName: 'प्रिया द्विवेदी',
    plan: { ...testPlan, rates: [...testPlan.rates, dearer] },
  });
  await sweepAt(server, '2027-02-28T00:00:00Z');
  await postReadings(server, meter, [
    ['2027-02-01', '1.111'],
    ['2027-02-15', '4.444'],
    ['2027-02-20T10:00:00Z', '9.999'],
  ]);
  await sweepAt(server, '2027-03-01T00:00:00Z');
  [, february] = await statementsOf(server, meter);
  meter = { ...(await meterRow(server, meter)), owed: null };
});
afterAll(() => server.close());

const figureOf = ([, text]) =>
  moneyOf(text.replace('−', '-').replace(/[^\d.-]/g, ''));
const sumOf = lines => lines.reduce((sum, line) => sum + figureOf(line), 0);
const pagesOf = pdf => pdf.toString('latin1').match(/\/Type \/Page\n/g).length;

describe("the invoice's words", () => {
  test('give a line to each rate and to late gas, and the printed figures add up', () => {
    const invoice = describeInvoice(february, meter, server.settings);
    expect(invoice.charges).toEqual([
      {
        label: 'Gas, from 1 February',
        scm: '3.333',
        rate: '₹50.00',
        amount: '₹166.65',
      },
      {
        label: 'Gas, from 15 February',
        scm: '5.555',
        rate: '₹52.35',
        amount: '₹290.80',
      },
      { label: 'Prior-period gas', scm: '1.111', amount: '₹55.55' },
      { label: 'Fixed charge', amount: '₹62.00' },
    ]);
    expect(invoice).toMatchObject({
      amount: '₹575.00',
      status: 'Due',
      closingBalance: '−₹125.00',
    });
    expect(invoice.notes[0]).toMatch(/^₹125.00 is due/);
    for (const { lines, total } of [invoice.balance, invoice.register])
      expect(sumOf(lines)).toBe(figureOf(total));
  });

  test('show a move of the register that was not use', () => {
    const { register } = describeInvoice(
      { ...february, closingLitres: 500 },
      meter,
      server.settings,
    );
    expect(register.lines.at(-1)).toEqual([
      'Register change, not charged',
      '−9.499',
    ]);
  });

  test('name a currency whose sign the font lacks', () => {
    const invoice = describeInvoice(february, meter, {
      ...server.settings,
      CURRENCY: 'KRW',
    });
    expect(invoice.amount).toMatch(/^KRW\s575.00$/);
  });
});

describe('names', () => {
  test.each([
    ['₹ José Müller', 'Poppins-Regular'],
    ['लक्ष्मी शर्मा', 'Poppins-Regular'],
    ['সৌরভ গঙ্গোপাধ্যায়', 'NotoSansBengali-Regular'],
    ['પ્રિયંકા પટેલ', 'NotoSansGujarati-Regular'],
    ['ਹਰਪ੍ਰੀਤ ਸਿੰਘ', 'NotoSansGurmukhi-Regular'],
    ['ಶ್ರೀನಿವಾಸ ಮೂರ್ತಿ', 'NotoSansKannada-Regular'],
    ['ഉണ്ണികൃഷ്ണൻ നായർ', 'NotoSansMalayalam-Regular'],
    ['ପ୍ରିୟଙ୍କା ମହାନ୍ତି', 'NotoSansOriya-Regular'],
    ['R. முருகன்', 'NotoSansTamil-Regular'],
    ['శ్రీనివాస రెడ్డి', 'NotoSansTelugu-Regular'],
  ])('%s is set in %s', async (customerName, font) => {
    expect(typefaceFor(customerName).name).toBe(font);
    const pdf = await invoicePdf(
      { ...february, customerName },
      meter,
      server.settings,
    );
    expect(pdf.toString('latin1')).toContain(font);
    expect(pagesOf(pdf)).toBe(1);
  });

  test.each(['王小明', 'محمد علي'])(
    '%s has no font, and the invoice says so',
    name => {
      const sheet = new Sheet({});
      const text = vi.spyOn(sheet.pdf, 'text');
      sheet.write(name, FULL_WIDTH, 0);
      expect(text.mock.lastCall[0]).toMatch(
        /script that this invoice cannot print/,
      );
    },
  );

  test('a very long one runs on to a second page', async () => {
    const pdf = await invoicePdf(
      { ...february, customerName: 'W'.repeat(200), address: 'W'.repeat(300) },
      meter,
      server.settings,
    );
    expect(pagesOf(pdf)).toBe(2);
  });
});

test('a printer whose process dies fails that invoice alone', async () => {
  const { print, close } = createPrinter();
  const [broken, next] = await Promise.allSettled([
    print({}, meter, server.settings),
    print(february, meter, server.settings),
  ]).finally(close);
  expect(broken.reason.cause.message).toBe('The invoice printer stopped');
  expect(pagesOf(next.value)).toBe(1);
});

describe('the download', () => {
  const download = (user, month = '2027-02') =>
    server.call('GET', `/meters/${meter.id}/statements/${month}/pdf`, {
      token: user?.token,
    });

  test('is a whole PDF for a linked account, and for nobody else', async () => {
    const { headers, body } = await download(
      await addUser(server, { meters: [meter] }),
    );
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="gas-invoice-2027-02.pdf"',
      'cache-control': 'no-store',
    });
    expect(body.toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
    expect((await download()).status).toBe(401);
    expect((await download(await addUser(server))).body.code).toBe(
      'MeterNotFound',
    );
  });

  test('names a month that has no statement, or is no month', async () => {
    const user = await addUser(server, { meters: [meter] });
    expect((await download(user, '2027-03')).body.code).toBe(
      'StatementNotFound',
    );
    expect((await download(user, '2027-13')).body.message).toMatch(
      /must be a month/,
    );
  });

  test('is limited for each account', async () => {
    const user = await addUser(server, { meters: [meter] });
    const replies = await Promise.all(
      Array.from({ length: 31 }, () => download(user)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

import { grouped, paidWhileOffline } from './support/bluetooth';
import { test as base } from './support/complaints';
import { expect } from './support/fixtures';
import { layoutFaults, PHONES } from './support/layout';
import { YEAR_OLD_METER } from './support/meterScreens';

const test = base.extend({
  tap: ({ page }, use) =>
    use(name => page.getByRole('button', { name }).click()),
  sees: ({ page, phone }, use) =>
    use(async (sign, picture) => {
      await expect(
        page.getByText(sign).filter({ visible: true }).first(),
      ).toBeVisible();
      if (!picture) return;
      await phone.inspect(`hindi-${picture}`);
      expect.soft(await layoutFaults(page), picture).toEqual([]);
    }),
});

test.use({ viewport: PHONES[0], fontScale: 2 });

test('a guest chooses Hindi on Welcome and tops up', async ({
  page,
  phone,
  sandbox,
  tap,
  sees,
}) => {
  const meter = await sandbox.addMeter();
  await phone.open();
  await tap('हिन्दी');
  await sees('प्राइवेसी पॉलिसी', 'welcome');
  await tap('क्विक पे');
  await page
    .getByRole('textbox', { name: 'उपभोक्ता नंबर' })
    .fill(meter.consumerNumber);
  await tap('मीटर खोजें');
  await tap('आगे बढ़ें');
  await page.getByRole('radio', { name: '₹500' }).click();
  await sees('अनुमानित गैस');
  await tap('₹500 का पेमेंट करें');
  await phone.pay('Success');
  await sees('₹500.03 जुड़ गए।', 'receipt');
  const { balance } = await sandbox.meter(meter);
  expect(balance - meter.balance).toBeCloseTo(500.03, 1);
});

test.describe('on a phone that is set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('a waiting token reaches the meter by Bluetooth', async ({
    phone,
    demo,
    tap,
    sees,
  }) => {
    const { customer, payments, tokenStates } = await paidWhileOffline(
      demo,
      [500],
    );
    await customer.must('PATCH', '/settings', { notifyOn: false });
    await phone.set({ radioOn: false });
    await phone.open({ customer });
    await tap(/^Home/);
    await tap('ब्लूटूथ से सिंक करें');
    await tap('सिंक शुरू करें');
    await sees('ब्लूटूथ बंद है');
    await sees(grouped(payments[0].creditToken.token));
    await phone.set({ radioOn: true });
    await tap('फिर कोशिश करें');
    await sees('यह अपडेट गैस कंपनी को मिल गया है।', 'synced');
    expect(await tokenStates()).toEqual(['DeliveredBle']);
  });

  test('a complaint is raised, resolved and reopened', async ({
    phone,
    app,
    household,
    tap,
    sees,
  }) => {
    const { customer } = household;
    const description = 'सुबह से चूल्हे में गैस नहीं आ रही है।';
    await household.quieten();
    await phone.open({ customer });
    await tap('शिकायतें');
    await tap('नई शिकायत');
    await app.choose('गैस नहीं आ रही');
    await app.field('विवरण').fill(description);
    await tap('शिकायत भेजें');
    await sees('शिकायत मिल गई');

    const [complaint] = await household.complaints();
    await household.answer(complaint, 'Resolved', 'सप्लाई चालू कर दी है।');
    await phone.open();
    await tap('शिकायतें');
    await tap(complaint.reference);
    await sees(/\d+\s\S+ \d{4}, \S+ \d+:\d\d\sबजे हल हुई/, 'resolved');
    await tap('दोबारा खोलें');
    await sees('आपने इसे दोबारा खोला');
    expect(await household.complaints()).toMatchObject([
      { description, status: 'Reopened' },
    ]);
    expect((await customer.must('GET', '/settings')).language).toBe('hi');
  });
});

test.describe('pictures that no English journey can give', () => {
  test.use({ locale: 'hi-IN' });
  test.skip(!process.env.SCREENSHOT_DIR, 'The screen tests hold their words.');

  test("a guest's mistakes, token and second payment", async ({
    page,
    phone,
    sandbox,
    tap,
    sees,
  }) => {
    const meter = await sandbox.addMeter({ online: false });
    async function lookUp(number) {
      await page.getByRole('textbox').fill(number);
      await tap('मीटर खोजें');
    }
    async function pay500() {
      await lookUp(meter.consumerNumber);
      await tap('आगे बढ़ें');
      await page.getByRole('radio', { name: '₹500' }).click();
      await tap('₹500 का पेमेंट करें');
    }
    await phone.open();
    await tap('क्विक पे');
    await lookUp('१२३४५');
    await sees('नंबर छोटा है', 'lookup-short');
    await lookUp('9999999999');
    await sees('कोई मीटर नहीं है', 'lookup-missing');
    await pay500();
    await phone.pay('Success');
    await sees('मीटर तक पहुँचना बाकी');
    await page.getByRole('group', { name: /^टोकन/ }).scrollIntoViewIfNeeded();
    await sees('रिचार्ज टोकन', 'token');
    await tap('रसीद बंद करें');
    await tap('अभी रखें');
    await tap('क्विक पे');
    await pay500();
    await sees('फिर भी ₹500', 'twice');
  });

  test("an account's sheets and long screens", async ({
    page,
    phone,
    household,
    tap,
    sees,
  }) => {
    await phone.open();
    await tap('साइन इन करें');
    await page.getByRole('textbox').fill('asha@example.com');
    await tap('कोड भेजें');
    await sees('अपना कोड डालें', 'code');
    await phone.open({ customer: household.customer });
    await tap('सेटिंग');
    await tap('कम बैलेंस की सीमा');
    await sees('सेव करें', 'threshold');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'बंद करें' })
      .last()
      .click();
    await page.getByRole('radio', { name: 'डार्क' }).scrollIntoViewIfNeeded();
    await sees('भाषा', 'language');
    await tap('ओपन-सोर्स लाइसेंस');
    await sees('@babel/runtime', 'licences');
    await tap('@babel/runtime');
    await sees('Permission is hereby granted', 'licence');
    await tap('वापस');
    await tap('वापस');
    await tap(/^Home/);
    await tap('नाम बदलें');
    await sees('सेव करें', 'rename');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'बंद करें' })
      .last()
      .click();
    await tap('हटाएँ');
    await sees('मीटर हटाएँ', 'remove');
    await household.customer.link(YEAR_OLD_METER, 'माँ का घर');
    await page.setViewportSize({ width: PHONES[0].width, height: 1400 });
    await phone.open();
    await tap('गैस की गंध');
    await sees('सबको लेकर बाहर निकलें', 'whole-leak');
    await tap('वापस');
    await tap(/^माँ का घर/);
    await sees('आख़िरी सिंक', 'whole-meter');
    await tap(/^खपत/);
    // A chart's bars are narrower than a thumb; its arrows do the same job.
    await sees('गैस का खर्च');
    await phone.inspect('hindi-whole-days');
    await page.getByRole('tab', { name: 'महीना' }).click();
    await sees('गैस का खर्च');
    await phone.inspect('hindi-whole-months');
    await tap('वापस');
    await tap(/^स्टेटमेंट/);
    await page.getByRole('tab', { name: 'पिछले पेमेंट' }).click();
    await sees('रेफ़रेंस', 'whole-payments');
  });
});

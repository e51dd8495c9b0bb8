/** The demo's first household. Tests only read it, since they all share it. */
export const YEAR_OLD_METER = {
  consumerNumber: '1000000001',
  mobile: '+919000000001',
};

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Signs a new customer in with this meter, and follows one of Meter Detail's links. */
export async function openFromMeter({ page, demo, phone }, premises, link) {
  const customer = await demo.addCustomer();
  const meter = await customer.link(premises, 'Home');
  await phone.open({ customer });
  await followFromMeters(page, link);
  return { customer, meter };
}

export async function followFromMeters(page, link) {
  await page.getByRole('button', { name: /^Home/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${link}`) }).click();
}

export async function inspectAtBothWidths({ page, phone }, name) {
  const usual = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.inspect(`${name}-320`);
  await page.setViewportSize(usual);
  await phone.inspect(name);
}

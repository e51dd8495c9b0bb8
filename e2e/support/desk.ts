import { randomUUID } from 'node:crypto';
import { test as base } from './complaints';
import { expect } from './fixtures';
import { inspectLooks } from './looks';

const MOST_TABS = 80;

/** A clerk who has no mouse. */
function clerkAt(page, demo) {
  const { keyboard } = page;
  const desk = {
    region: name => page.getByRole('region', { name, exact: true }),
    dialog: page.getByRole('dialog'),
    async tabTo(control) {
      await expect(control).toBeVisible();
      for (let tabs = 0; tabs < MOST_TABS; tabs++) {
        if (await control.evaluate(one => one.matches(':focus'))) return;
        await keyboard.press('Tab');
      }
      throw new Error(`Tab never reaches ${control}`);
    },
    async press(name, role = 'button') {
      const within = (await desk.dialog.count()) ? desk.dialog : page;
      await desk.tabTo(within.getByRole(role, { name, exact: true }).first());
      await keyboard.press('Enter');
    },
    /** Types into each field by its label, then presses Enter. */
    async submit(fields) {
      for (const [name, text] of Object.entries(fields)) {
        await desk.tabTo(page.getByRole('textbox', { name }).first());
        await keyboard.press('ControlOrMeta+a');
        await keyboard.insertText(text);
      }
      await keyboard.press('Enter');
    },
    go: name => desk.press(name, 'link'),
    async find(text) {
      await keyboard.press('Escape');
      await keyboard.press('/');
      await keyboard.insertText(text);
      await keyboard.press('Enter');
    },
    async signIn(role) {
      const email = `${role}.${randomUUID().slice(0, 4)}@gas.example`;
      const member = await demo.backOffice('POST', '/backoffice/staff', {
        email,
        name: `Demo ${role}`,
        role,
      });
      await page.goto('/desk/');
      const Code = await demo.sandbox.codeSentTo(member.email, () =>
        desk.submit({ 'Work e-mail': email }),
      );
      await desk.submit({ Code });
      await expect(page.getByRole('searchbox')).toBeFocused();
      return member;
    },
    async look(name) {
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      await inspectLooks(page, `desk-${name}`);
    },
  };
  return desk;
}

export const test = base.extend({
  viewport: { width: 1366, height: 768 },
  desk: ({ page, demo }, use) => use(clerkAt(page, demo)),
});

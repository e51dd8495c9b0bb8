import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface MailSender {
  send(to: string, subject: string, text: string): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMail(settings: Settings): MailSender {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = { name: settings.SUPPLIER_NAME, address: settings.MAIL_FROM };
  return {
    async send(to, subject, text) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}

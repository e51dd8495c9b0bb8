/** What India's carriers know a sender and a template by. */
export interface DltIds {
  entityId: string;
  templateId: string;
}

export interface SmsSender {
  /** `to` is in E.164 form. Resolves once the sender has taken the text, which is not delivery. */
  send(to: string, text: string, ids?: DltIds): Promise<void>;
}

const TIMEOUT_MS = 10_000;
/** Outside these characters Kannel writes "?" unless it is told to use UCS-2. */
const FITS_GSM = /^[A-Za-z0-9 \n.,:;!?'"()/+*&%#@=_-]*$/;

/** `sendsmsUrl` is Kannel's sendsms address, with the user name, password and sender in its query. */
export function createKannelSms(sendsmsUrl: string): SmsSender {
  return {
    async send(to, text, ids) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      if (!FITS_GSM.test(text)) url.searchParams.set('coding', '2');
      // deploy/kannel.conf gives these two names their SMPP tags.
      if (ids)
        url.searchParams.set(
          'meta-data',
          `?smpp?EntityId=${ids.entityId}&TemplateId=${ids.templateId}`,
        );
      const response = await fetch(url, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = await response.text();
      if (!response.ok)
        throw new Error(
          `Kannel refused the text with ${response.status}: ${answer}`,
        );
    },
  };
}

/** The router decodes a path once, and only in part. */
export const searchPage = (text: string) =>
  `/search/${encodeURI(encodeURIComponent(text))}`;

export const supplyPage = (meterId: string) => `/supplies/${meterId}`;

export const paymentPage = (meterId: string, reference: string) =>
  `${supplyPage(meterId)}/payments/${reference}`;

export const complaintPage = (reference: string) => `/complaints/${reference}`;

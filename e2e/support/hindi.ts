/** Changes the phone's language and returns to the app, which keeps its screen. */
const setPhoneLocale = (page, locale) =>
  page.evaluate(wanted => {
    const options = new Intl.DateTimeFormat().resolvedOptions();
    Intl.DateTimeFormat.prototype.resolvedOptions = () => ({
      ...options,
      locale: wanted,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, locale);

/** Lets a journey that is written in English show a screen in Hindi. */
export async function inHindi(page, look) {
  await setPhoneLocale(page, 'hi-IN');
  await look();
  await setPhoneLocale(page, 'en-IN');
}

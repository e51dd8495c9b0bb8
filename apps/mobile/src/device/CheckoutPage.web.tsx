import { type CheckoutPageProps, readCheckoutLink } from './checkoutLinks';

const FILL = { flex: 1, border: 0, width: '100%' };

const linkOf = (address: string) => readCheckoutLink(address, location.origin);

const isErrorPage = (page: Document) =>
  page.defaultView?.performance
    .getEntriesByType('navigation')
    .some(
      load => 'responseStatus' in load && Number(load.responseStatus) >= 400,
    );

const CheckoutPage = ({
  url,
  title,
  onLoaded,
  onReturn,
  onPaymentApp,
  onBroken,
}: CheckoutPageProps) => {
  /** A browser has no payment apps to hand a link to. */
  function declineAppLinks(page: Document) {
    for (const anchor of Array.from(page.querySelectorAll('a'))) {
      if (linkOf(anchor.href).kind !== 'paymentApp') continue;
      anchor.addEventListener('click', click => {
        click.preventDefault();
        onPaymentApp(false);
      });
    }
  }

  function follow(page: Document | null) {
    // A page from another origin keeps to itself; polling then closes the sheet.
    if (!page) return onLoaded();
    const link = linkOf(page.location.href);
    if (link.kind === 'return') return onReturn(link.cancelled);
    if (isErrorPage(page)) return onBroken();
    declineAppLinks(page);
    onLoaded();
  }

  return (
    <iframe
      src={url}
      title={title}
      style={FILL}
      onLoad={event => follow(event.currentTarget.contentDocument)}
    />
  );
};

export default CheckoutPage;

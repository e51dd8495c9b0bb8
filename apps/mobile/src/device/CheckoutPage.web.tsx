import {
  type CheckoutPageProps,
  readCheckoutLink,
} from 'src/topUp/checkoutLinks';

const FILL = { flex: 1, border: 0, width: '100%' };

/** A page from another origin keeps its address to itself; polling then closes the sheet. */
function addressOf(frame: HTMLIFrameElement) {
  return frame.contentDocument?.location.href ?? '';
}

const CheckoutPage = ({
  url,
  title,
  onLoaded,
  onReturn,
}: CheckoutPageProps) => (
  <iframe
    src={url}
    title={title}
    style={FILL}
    onLoad={event => {
      const link = readCheckoutLink(
        addressOf(event.currentTarget),
        location.origin,
      );
      if (link.kind === 'return') onReturn(link.cancelled);
      else onLoaded();
    }}
  />
);

export default CheckoutPage;

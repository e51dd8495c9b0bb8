import { useEffect, useRef, useState } from 'react';
import { Keyboard, Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildSettings } from 'src/config/buildSettings';
import { type CheckoutPageProps, readCheckoutLink } from './checkoutLinks';

/** The library hands anything outside this list to the system without asking us. */
const EVERY_ORIGIN = ['*'];

const linkOf = (url: string) => readCheckoutLink(url, buildSettings.serverUrl);

/** iOS moves a page's fields clear of the keyboard by itself; an edge-to-edge Android window does not. */
function useKeyboardRoom() {
  const [room, setRoom] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const watches = [
      Keyboard.addListener('keyboardDidShow', event =>
        setRoom(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setRoom(0)),
    ];
    return () => watches.forEach(watch => watch.remove());
  }, []);
  return room;
}

const CheckoutPage = ({
  url,
  title,
  onLoaded,
  onReturn,
  onPaymentApp,
  onBroken,
}: CheckoutPageProps) => {
  const webView = useRef<WebView>(null);
  const marginBottom = useKeyboardRoom();

  /** Says whether the web view may load the address itself. */
  function follow(address: string): boolean {
    const link = linkOf(address);
    if (link.kind === 'return') onReturn(link.cancelled);
    if (link.kind === 'paymentApp') {
      Linking.openURL(link.url).then(
        () => onPaymentApp(true),
        () => onPaymentApp(false),
      );
    }
    return link.kind === 'page';
  }

  function failedAt(address: string) {
    const link = linkOf(address);
    if (link.kind === 'return') onReturn(link.cancelled);
    else onBroken();
  }

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      aria-label={title}
      containerStyle={{ marginBottom }}
      originWhitelist={EVERY_ORIGIN}
      // Keeps no cookies, cache or card details for the next person to hold the phone.
      incognito
      autoManageStatusBarEnabled={false}
      onShouldStartLoadWithRequest={request => follow(request.url)}
      // Some banks open their step in a new window, by POST. `onOpenWindow` would give
      // only its address; without it, both systems load the whole request in this view.
      setSupportMultipleWindows={false}
      javaScriptCanOpenWindowsAutomatically
      // Android does not ask before it loads a POST.
      onNavigationStateChange={page => {
        if (linkOf(page.url).kind === 'return') follow(page.url);
      }}
      onLoad={onLoaded}
      onError={event => {
        const address = event.nativeEvent.url ?? '';
        if (!address.includes(':') || /^(https?|about):/i.test(address))
          return failedAt(address);
        // Android stops waiting for a slow answer and tries an app's link as a page.
        event.preventDefault();
        webView.current?.goBack();
      }}
      onHttpError={event => failedAt(event.nativeEvent.url)}
      onRenderProcessGone={onBroken}
      onContentProcessDidTerminate={onBroken}
    />
  );
};

export default CheckoutPage;

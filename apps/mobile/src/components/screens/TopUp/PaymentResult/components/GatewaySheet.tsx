import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Banner,
  Down,
  Label,
  Sheet,
  Spinner,
} from 'src/components/common';
import CheckoutPage from 'src/device/CheckoutPage';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { gaps, paletteStyles } from 'src/theme';
import { amountLabel } from 'src/utils/format';

/** How the customer left the gateway's page. None of these says whether they paid. */
export type CheckoutExit = 'cancelled' | 'returned' | 'broken' | 'browser';

interface GatewaySheetProps {
  open: boolean;
  receipt: AnsweredReceipt;
  /** Word that an earlier payment has gone through after all. */
  lateSuccess: ReactNode;
  onExit(exit: CheckoutExit): void;
}

interface PageProps {
  url: string | null;
  onExit(exit: CheckoutExit): void;
  onLeftForApp(): void;
}

/** Mounted afresh each time that the sheet opens. */
const Page = ({ url: firstUrl, onExit, onLeftForApp }: PageProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  // The server withdraws the address when time runs out; a bank's step in progress must not vanish.
  const [url] = useState(firstUrl);
  const [loaded, setLoaded] = useState(false);
  const [noApp, setNoApp] = useState(false);
  return (
    <Down grow style={styles.body}>
      {noApp && (
        <View style={styles.notice}>
          <Banner message={t('quickPay.checkout.noApp')} />
        </View>
      )}
      <Down grow gap={0}>
        {url !== null && (
          <CheckoutPage
            url={url}
            title={t('quickPay.checkout.page')}
            onLoaded={() => setLoaded(true)}
            onReturn={cancelled => onExit(cancelled ? 'cancelled' : 'returned')}
            onBroken={() => onExit('broken')}
            onPaymentApp={opened => {
              setNoApp(!opened);
              if (opened) onLeftForApp();
            }}
          />
        )}
        {!loaded && (
          <Down centred gap={gaps.gutter} style={styles.cover}>
            <Spinner large />
            <Label ink="soft" centred aria-live="polite">
              {t('quickPay.checkout.loading')}
            </Label>
          </Down>
        )}
      </Down>
    </Down>
  );
};

const GatewaySheet = ({
  open,
  receipt: { payment, meter },
  lateSuccess,
  onExit,
}: GatewaySheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const leftForApp = useRef(false);
  const exit = (how: CheckoutExit) => open && onExit(how);
  return (
    <Sheet
      tall
      open={open}
      title={t('quickPay.checkout.title')}
      subtitle={t('quickPay.amountFor', {
        amount: amountLabel(payment.amount, payment.currency),
        name: meter.name,
      })}
      // Someone back from their payment app has probably paid, so closing then is no cancel.
      onClose={() => exit(leftForApp.current ? 'returned' : 'cancelled')}>
      {lateSuccess ? <View style={styles.notice}>{lateSuccess}</View> : null}
      <Page
        url={payment.checkoutUrl}
        onExit={exit}
        onLeftForApp={() => {
          leftForApp.current = true;
        }}
      />
      {payment.checkoutUrl !== null && (
        <ActionButton
          kind="link"
          label={t('quickPay.checkout.browser')}
          onPress={() => exit('browser')}
        />
      )}
    </Sheet>
  );
};

const useStyles = paletteStyles(palette => ({
  body: { paddingTop: gaps.tiny },
  notice: { paddingHorizontal: gaps.gutter },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: gaps.gutter,
    backgroundColor: palette.panel,
  },
}));

export default GatewaySheet;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  Lines,
  LinkLine,
  NoticePanel,
  RoundButton,
  ScreenFrame,
  Spinner,
} from 'src/components/common';
import { useReceipts } from 'src/hooks';
import { type AnsweredReceipt, isAnswered } from 'src/stores/receipt';
import { receiptIn } from 'src/stores/receiptStore';
import type { ScreenProps } from 'src/types/routes';
import CreditHelp from './components/CreditHelp';
import GatewaySheet from './components/GatewaySheet';
import KeepSheet from './components/KeepSheet';
import Outcome from './components/Outcome';
import ReceiptDetails from './components/ReceiptDetails';
import Reference from './components/Reference';
import ResultActions from './components/ResultActions';
import UnfinishedCheckout from './components/UnfinishedCheckout';
import { useResultFlow } from './useResultFlow';

type ResultProps = ScreenProps<'PaymentResult'>;

/** The gateway's sheet opens over this screen, so however it is left, the result is what remains. */
const LiveReceipt = ({
  receipt,
  ...screen
}: ResultProps & { receipt: AnsweredReceipt }) => {
  const { t } = useTranslation();
  const flow = useResultFlow(receipt, screen);
  const unsaved = useReceipts(state => state.unsaved);
  const { progress, watch } = flow;
  const undecided = watch.checking || flow.checkoutOpen;
  const lateSuccess = flow.lateSuccess && (
    <Banner
      announced
      tone="good"
      title={flow.lateSuccess.title}
      message={flow.lateSuccess.message}
    />
  );

  return (
    <>
      <ScreenFrame
        title={t('quickPay.result.title')}
        leading={
          <RoundButton
            icon="close"
            label={t('quickPay.result.close')}
            onPress={flow.close}
          />
        }
        trailing={
          <RoundButton
            icon="share"
            label={t('quickPay.result.share')}
            onPress={flow.share}
          />
        }
        footer={
          !undecided && (
            <ResultActions
              progress={progress}
              earlier={flow.lateSuccess?.see}
              onTryAgain={flow.tryAgain}
              onSync={flow.sync}
              onDone={flow.close}
            />
          )
        }>
        {watch.staleness !== null && (
          <Banner announced tone="caution" message={watch.staleness} />
        )}
        {unsaved && <Banner message={t('quickPay.result.unsaved')} />}
        {!flow.checkoutOpen && lateSuccess}
        {!undecided && flow.cancelWords && (
          <Banner announced tone="notice" {...flow.cancelWords} />
        )}
        {flow.checkoutBroke && flow.checkout && (
          <Banner message={t('quickPay.checkout.broken')}>
            <ActionButton
              kind="link"
              label={t('quickPay.checkout.openAgain')}
              onPress={flow.checkout.onReopen}
            />
          </Banner>
        )}
        {undecided ? (
          <NoticePanel
            icon="shield"
            tone="good"
            {...t('quickPay.result.checking', { returnObjects: true })}>
            <Spinner />
            <Reference payment={receipt.payment} />
          </NoticePanel>
        ) : (
          <Outcome payment={receipt.payment} progress={progress} />
        )}
        {flow.checkout && !undecided && (
          <UnfinishedCheckout {...flow.checkout} />
        )}
        <ReceiptDetails
          receipt={receipt}
          progress={progress}
          help={progress.stuck && <CreditHelp onComplain={flow.complain} />}
          onSync={flow.sync}
          onComplain={flow.complain}
          onAmount={flow.payMore}
        />
        {progress.phase === 'delivered' && (
          <Lines>
            <LinkLine
              icon="bluetooth"
              label={t('quickPay.result.sync')}
              onPress={flow.sync}
            />
          </Lines>
        )}
      </ScreenFrame>
      <GatewaySheet
        open={flow.checkoutOpen}
        receipt={receipt}
        lateSuccess={lateSuccess}
        onExit={flow.leaveCheckout}
      />
      <KeepSheet {...flow.keepSheet} onShare={flow.share} />
    </>
  );
};

const PaymentResult = (screen: ResultProps) => {
  const { t } = useTranslation();
  const held = useReceipts(({ receipts }) =>
    receiptIn(receipts, screen.route.params.requestId),
  );
  // An erased receipt stays drawn while the screen slides away.
  const [shown, setShown] = useState(held);
  if (held && held !== shown) setShown(held);

  return shown && isAnswered(shown) ? (
    <LiveReceipt {...screen} receipt={shown} />
  ) : (
    <ScreenFrame title={t('quickPay.result.title')}>
      <NoticePanel
        icon="receipt"
        {...t('quickPay.result.gone', { returnObjects: true })}
      />
    </ScreenFrame>
  );
};

export default PaymentResult;

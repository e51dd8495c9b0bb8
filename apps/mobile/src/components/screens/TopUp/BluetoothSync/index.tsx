import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton, Banner, ScreenFrame } from 'src/components/common';
import { useCarried } from 'src/hooks/useCarried';
import { undeliveredTokens } from 'src/sync/carried';
import { verdictStore } from 'src/sync/outbox';
import type { ScreenProps } from 'src/types/routes';
import CreditHelp from '../PaymentResult/components/CreditHelp';
import Answers from './components/Answers';
import ApplianceWarning from './components/ApplianceWarning';
import DeadEndNotice from './components/DeadEndNotice';
import Introduction from './components/Introduction';
import KeypadTokens from './components/KeypadTokens';
import Progress from './components/Progress';
import Result from './components/Result';
import WaysOut from './components/WaysOut';
import { judgedRun, problemOf, tokensThatWere } from './syncRun';
import { useSyncRun } from './useSyncRun';

const BluetoothSync = ({ navigation, route }: ScreenProps<'BluetoothSync'>) => {
  const { t } = useTranslation();
  const { meterId, serial, bleId, guestPayment = false } = route.params;
  const carried = useCarried();
  const scope = { meterId, guest: guestPayment };
  const { run: asHeard, start, cancel } = useSyncRun(scope, bleId);

  const { run, verdict } = judgedRun(asHeard, useStore(verdictStore));
  const deadEnd = verdict === 'rejected' ? 'Unconfirmed' : problemOf(run);
  const register = run.answers[run.answers.length - 1]?.report;
  const refused = tokensThatWere('refused', run);
  const waiting = undeliveredTokens(carried, scope);

  const complain = () =>
    navigation.navigate('NewComplaint', {
      meterId,
      category: 'RechargeNotCredited',
      paymentReference: refused[0]?.paymentReference,
    });

  const views = {
    ready: {
      body: (
        <>
          <Introduction waiting={waiting} />
          <KeypadTokens tokens={waiting} />
        </>
      ),
      footer: (
        <ActionButton
          icon="bluetooth"
          label={t('bluetooth.start')}
          onPress={start}
        />
      ),
    },
    running: {
      body: <Progress run={run} />,
      footer: (
        <ActionButton
          kind="outline"
          label={t('common.cancel')}
          onPress={cancel}
        />
      ),
    },
    ended: {
      body: (
        <>
          {deadEnd ? (
            <DeadEndNotice deadEnd={deadEnd} serial={serial} />
          ) : (
            register && <Result run={run} register={register} />
          )}
          <Answers run={run} />
          {refused.length > 0 && (
            <CreditHelp onComplain={guestPayment ? undefined : complain} />
          )}
          {!deadEnd && verdict !== 'rejected' && (
            <Banner
              tone={verdict === 'confirmed' ? 'good' : 'notice'}
              message={t(`bluetooth.result.${verdict}`)}
            />
          )}
          <KeypadTokens
            tokens={waiting}
            forLater={deadEnd === 'LockedOut' || deadEnd === 'Overflow'}>
            <ApplianceWarning />
          </KeypadTokens>
        </>
      ),
      footer: deadEnd ? (
        <WaysOut
          failure={run.failure}
          onRetry={start}
          onDone={navigation.goBack}
        />
      ) : (
        <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      ),
    },
  };

  return (
    <ScreenFrame
      // Each stage starts at its top, wherever the last was scrolled to.
      key={run.stage}
      title={t('bluetooth.title')}
      subtitle={t('bluetooth.meterSerial', { serial })}
      footer={views[run.stage].footer}>
      {views[run.stage].body}
    </ScreenFrame>
  );
};

export default BluetoothSync;

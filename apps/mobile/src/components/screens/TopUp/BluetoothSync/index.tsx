import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, ScreenFrame } from 'src/components/common';
import { useCarried } from 'src/hooks/useCarried';
import { undeliveredTokens } from 'src/sync/carried';
import type { ScreenProps } from 'src/types/routes';
import CreditHelp from '../PaymentResult/components/CreditHelp';
import Answers from './components/Answers';
import DeadEndNotice from './components/DeadEndNotice';
import Introduction from './components/Introduction';
import WaitingCredit from './components/WaitingCredit';
import Progress from './components/Progress';
import Result from './components/Result';
import WaysOut from './components/WaysOut';
import { serverVerdict, tokensThatWere } from './syncRun';
import { useSyncRun } from './useSyncRun';

const BluetoothSync = ({ navigation, route }: ScreenProps<'BluetoothSync'>) => {
  const { t } = useTranslation();
  const { meterId, serial, bleId, guestPayment = false } = route.params;
  const carried = useCarried();
  const scope = { meterId, guest: guestPayment };
  const { run, start, cancel } = useSyncRun(scope, bleId);

  const verdict = serverVerdict(run, carried);
  const believed = verdict !== 'rejected';
  const deadEnd = believed ? run.failure?.problem : 'Unconfirmed';
  const register = run.answers.find(({ token }) => token === null)?.report;
  const refused = believed ? tokensThatWere('refused', run) : [];
  const waiting = undeliveredTokens(carried, scope).filter(
    token => !refused.some(({ id }) => id === token.id),
  );

  const complain = () =>
    navigation.navigate('NewComplaint', {
      meterId,
      category: 'RechargeNotCredited',
      paymentReference: refused[0]?.paymentReference,
    });

  const views = {
    ready: {
      body: <Introduction waiting={waiting} />,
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
          {believed && <Answers run={run} />}
          {refused.length > 0 && (
            <CreditHelp onComplain={guestPayment ? undefined : complain} />
          )}
          {!deadEnd && believed && verdict && (
            <Banner
              tone={verdict === 'confirmed' ? 'good' : 'notice'}
              message={t(`bluetooth.result.${verdict}`)}
            />
          )}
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
      title={t('bluetooth.title')}
      subtitle={t('bluetooth.meterSerial', { serial })}
      footer={views[run.stage].footer}>
      {views[run.stage].body}
      {run.stage !== 'running' && <WaitingCredit tokens={waiting} />}
    </ScreenFrame>
  );
};

export default BluetoothSync;

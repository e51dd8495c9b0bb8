import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton, Banner, ScreenFrame } from 'src/components/common';
import { useSyncData } from 'src/hooks';
import { undeliveredTokens } from 'src/stores/syncData';
import { verdictStore } from 'src/stores/verdicts';
import type { ScreenProps } from 'src/types/routes';
import CreditHelp from '../PaymentResult/components/CreditHelp';
import Answers from './components/Answers';
import ApplianceWarning from './components/ApplianceWarning';
import Introduction from './components/Introduction';
import KeypadTokens from './components/KeypadTokens';
import ProblemActions from './components/ProblemActions';
import ProblemNotice from './components/ProblemNotice';
import Progress from './components/Progress';
import Result from './components/Result';
import { judgedRun, problemOf, tokensThatWere } from './syncRun';
import { useSyncRun } from './useSyncRun';

const BluetoothSync = ({ navigation, route }: ScreenProps<'BluetoothSync'>) => {
  const { t } = useTranslation();
  const { meterId, serial, bleId, guestPayment = false } = route.params;
  const syncData = useSyncData();
  const scope = { meterId, guest: guestPayment };
  const { run: asHeard, start, cancel } = useSyncRun(scope, bleId);

  const { run, verdict } = judgedRun(asHeard, useStore(verdictStore));
  const problem = verdict === 'rejected' ? 'Unconfirmed' : problemOf(run);
  const register = run.answers[run.answers.length - 1]?.report;
  const refused = tokensThatWere('refused', run);
  const waiting = undeliveredTokens(syncData, scope);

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
          {problem ? (
            <ProblemNotice problem={problem} serial={serial} />
          ) : (
            register && <Result run={run} register={register} />
          )}
          <Answers run={run} />
          {refused.length > 0 && (
            <CreditHelp onComplain={guestPayment ? undefined : complain} />
          )}
          {!problem && verdict !== 'rejected' && (
            <Banner
              tone={verdict === 'confirmed' ? 'good' : 'notice'}
              message={t(`bluetooth.result.${verdict}`)}
            />
          )}
          <KeypadTokens
            tokens={waiting}
            forLater={problem === 'LockedOut' || problem === 'Overflow'}>
            <ApplianceWarning />
          </KeypadTokens>
        </>
      ),
      footer: problem ? (
        <ProblemActions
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

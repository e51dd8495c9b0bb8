import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { heldMeter } from 'src/account/linkedMeters';
import { waitingTokensOf } from 'src/account/meterCredit';
import { ActionButton, Banner, ScreenFrame } from 'src/components/common';
import { isFinal } from 'src/device/syncFailure';
import { useMeterCredit, useSupplier } from 'src/hooks';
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
import { judgedRun, lastReport, problemOf, tokensThatWere } from './syncRun';
import { useSyncRun } from './useSyncRun';

const BluetoothSync = ({ navigation, route }: ScreenProps<'BluetoothSync'>) => {
  const { t } = useTranslation();
  const { meterId, serial } = route.params;
  const credit = useMeterCredit(meterId);
  const supplier = useSupplier();
  const currency = route.params.currency ?? supplier?.currency;
  const { run: asHeard, start, cancel } = useSyncRun(route.params);

  const { run, verdict } = judgedRun(asHeard, useStore(verdictStore));
  const problem =
    verdict === 'rejected' ? 'Unconfirmed' : problemOf(run, credit);
  const register = lastReport(run);
  const refused = tokensThatWere('refused', run);
  const isVoid = problem === 'SupplyClosed' || problem === 'MeterReplaced';
  const waiting = isVoid ? [] : waitingTokensOf(credit);
  const mayRetry = problem && !(run.failure && isFinal(run.failure.problem));

  const complain = heldMeter(meterId)
    ? () =>
        navigation.navigate('NewComplaint', {
          meterId,
          category: refused.length > 0 ? 'RechargeNotCredited' : 'MeterFault',
          paymentReference: refused[0]?.paymentReference,
        })
    : undefined;

  const views = {
    ready: {
      body: (
        <>
          <Introduction position={credit} currency={currency} />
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
            register && (
              <Result
                run={run}
                register={register}
                credit={credit}
                currency={currency}
                helpShown={refused.length > 0}
                onComplain={complain}
              />
            )
          )}
          <Answers run={run} />
          {refused.length > 0 && <CreditHelp onComplain={complain} />}
          {!problem && verdict !== 'rejected' && (
            <Banner
              announced
              tone={verdict === 'confirmed' ? 'good' : 'notice'}
              message={t(`bluetooth.result.${verdict}`)}
            />
          )}
          {!problem && run.isReadingLog && (
            <Banner
              tone="notice"
              icon="bluetooth"
              message={t('bluetooth.result.readingLog')}
            />
          )}
          {(mayRetry || waiting.length > 0) && <ApplianceWarning />}
          <KeypadTokens
            tokens={waiting}
            forLater={problem === 'LockedOut' || problem === 'Overflow'}
          />
        </>
      ),
      footer: mayRetry ? (
        <ProblemActions failure={run.failure} onRetry={start} />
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

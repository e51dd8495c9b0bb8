import { useNavigation } from '@react-navigation/native';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { useTranslation } from 'react-i18next';
import {
  Across,
  ActionButton,
  Down,
  IconLine,
  Label,
  NoticePanel,
  Panel,
  ResourceList,
  StateTag,
} from 'src/components/common';
import { useMeterCredit, usePaymentHistory } from 'src/hooks';
import { gaps } from 'src/theme';
import type { RootNavigation } from 'src/types/routes';
import { paymentLine } from '../historyModel';

const LOADING_HEIGHTS = [124, 124, 124];

const PaymentCard = ({
  meterId,
  payment,
}: {
  meterId: string;
  payment: PaymentRecord;
}) => {
  const { amount, when, reference, status, tone, credit } = paymentLine(
    payment,
    useMeterCredit(meterId),
  );
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const complain = () =>
    navigation.navigate('NewComplaint', {
      meterId,
      category: 'RechargeNotCredited',
      paymentReference: payment.reference,
    });
  return (
    <Panel>
      <Down accessible tabIndex={0} gap={gaps.medium}>
        <Down gap={gaps.hair}>
          <Across spread wrap>
            <Label size="title">{amount}</Label>
            <StateTag label={status} tone={tone} />
          </Across>
          <Label size="note" ink="soft">
            {when}
          </Label>
          <Label size="note" ink="soft" selectable>
            {reference}
          </Label>
        </Down>
        {credit && (
          <IconLine
            name={credit.icon}
            ink={credit.tone}
            size={16}
            beside="small">
            <Label size="small" ink={credit.tone}>
              {credit.text}
            </Label>
          </IconLine>
        )}
      </Down>
      <ActionButton
        kind="link"
        icon="message"
        label={t('complaints.reportProblem')}
        spoken={t('complaints.reportProblemWith', {
          reference: payment.reference,
        })}
        onPress={complain}
      />
    </Panel>
  );
};

const PaymentHistory = ({ meterId }: { meterId: string }) => {
  const { t } = useTranslation();
  return (
    <ResourceList
      list={usePaymentHistory(meterId)}
      heights={LOADING_HEIGHTS}
      renderItem={payment => (
        <PaymentCard meterId={meterId} payment={payment} />
      )}
      empty={
        <NoticePanel
          icon="receipt"
          title={t('statements.payments.emptyTitle')}
          message={t('statements.payments.emptyMessage')}
        />
      }
    />
  );
};

export default PaymentHistory;

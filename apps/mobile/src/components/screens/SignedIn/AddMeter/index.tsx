import { CONSUMER_NUMBER_DIGITS } from '@smart-gas-meter/domain/consumerNumber';
import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  CodeEntry,
  EntryField,
  FormHeading,
  NicknameField,
  NoticePanel,
  ScreenFrame,
} from 'src/components/common';
import type { ScreenProps } from 'src/types/routes';
import { useMeterClaim } from './useMeterClaim';

const AddMeter = ({ navigation }: ScreenProps<'AddMeter'>) => {
  const { t } = useTranslation();
  const toMeters = () => navigation.popTo('Meters');
  const claim = useMeterClaim(toMeters);
  const title = t('accounts.meters.add');
  const send = () => void claim.sending.run();

  if (claim.codeStep)
    return <CodeEntry title={title} submitLabel={title} {...claim.codeStep} />;

  if (claim.full) {
    return (
      <ScreenFrame title={title}>
        <NoticePanel
          icon="meter"
          tone="caution"
          title={t('accounts.addMeter.limit', { most: MOST_LINKED_METERS })}
          message={t('accounts.addMeter.limitNext')}
          action={{
            label: t('accounts.addMeter.seeMeters'),
            onPress: toMeters,
          }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={title}
      showEnd={!!claim.problem}
      footer={
        <ActionButton
          label={t('accounts.code.send')}
          onPress={send}
          busy={claim.sending.busy}
        />
      }>
      <FormHeading
        title={t('accounts.addMeter.heading')}
        message={t('accounts.addMeter.lead')}
      />
      <EntryField
        icon="hash"
        label={t('accounts.meter.consumerNumber')}
        value={claim.number}
        onChangeText={claim.typeNumber}
        onSubmitEditing={send}
        problem={claim.numberProblem}
        hint={t('quickPay.lookup.hint', CONSUMER_NUMBER_DIGITS)}
        inputMode="numeric"
        autoComplete="off"
      />
      <NicknameField
        value={claim.nickname}
        onChangeText={claim.setNickname}
        onSubmitEditing={send}
      />
      {claim.problem && <Banner message={claim.problem} />}
    </ScreenFrame>
  );
};

export default AddMeter;

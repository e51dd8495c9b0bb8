import { CONSUMER_NUMBER_DIGITS } from '@smart-gas-meter/domain/consumerNumber';
import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  CodeEntry,
  CodeFailure,
  EntryField,
  FormHeading,
  Lines,
  LinkLine,
  NicknameField,
  NoticePanel,
  ScreenFrame,
  SerialEndField,
} from 'src/components/common';
import type { ScreenProps } from 'src/types/routes';
import { useMeterClaim } from './useMeterClaim';

const AddMeter = ({ navigation }: ScreenProps<'AddMeter'>) => {
  const { t } = useTranslation();
  const toMeters = () => navigation.popTo('Meters');
  const claim = useMeterClaim(toMeters);
  const title = t('accounts.meters.add');
  const { numberField, serialField } = claim.fields;
  const { failure } = claim.sending;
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
      showEnd={!!failure}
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
      {claim.offers.length > 0 && (
        <Lines>
          {claim.offers.map(offer => (
            <LinkLine
              key={offer.consumerNumber}
              icon="meter"
              tone="good"
              label={t('accounts.addMeter.offer', {
                number: offer.consumerNumber,
              })}
              detail={t('accounts.addMeter.offerDetail', {
                ending: offer.serialEnd,
              })}
              onPress={() => claim.takeOffer(offer)}
            />
          ))}
        </Lines>
      )}
      <EntryField
        icon="hash"
        label={t('accounts.meter.consumerNumber')}
        {...numberField}
        onSubmitEditing={send}
        hint={t('quickPay.lookup.hint', CONSUMER_NUMBER_DIGITS)}
        inputMode="numeric"
        autoComplete="off"
      />
      {serialField && (
        <SerialEndField {...serialField} onSubmitEditing={send} />
      )}
      <NicknameField
        value={claim.nickname}
        onChangeText={claim.setNickname}
        onSubmitEditing={send}
      />
      {failure && (
        <CodeFailure failure={failure} onHaveCode={claim.enterCode} />
      )}
    </ScreenFrame>
  );
};

export default AddMeter;

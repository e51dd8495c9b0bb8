import {
  COMPLAINT_CATEGORIES,
  type ComplaintCategory,
} from '@smart-gas-meter/domain/wire/complaints';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, ChoiceChips } from 'src/components/common';
import { useComplaints } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import { meterName } from 'src/utils/meters';
import { categoryLook } from 'src/wording/complaintWords';
import { isOpenAboutSame } from '../newComplaintModel';
import type { ComplaintForm } from '../useComplaintForm';
import PaymentChoice from './PaymentChoice';
import Question from './Question';

interface SubjectFieldsProps extends Pick<
  ScreenProps<'NewComplaint'>,
  'navigation'
> {
  form: ComplaintForm;
  /** Null until they have loaded. */
  meters: Meter[] | null;
  onCategory(category: ComplaintCategory): void;
}

/** What the complaint is about. */
const SubjectFields = ({
  form,
  meters,
  onCategory,
  navigation,
}: SubjectFieldsProps) => {
  const { t } = useTranslation();
  const { draft, meterId, tried, edit } = form;
  const { category, followUpOf, paymentReference, corrects } = draft;
  const meter = meters?.find(({ id }) => id === meterId);
  const alike = useComplaints().data?.find(
    isOpenAboutSame({ ...draft, meterId }),
  );

  function meterHint() {
    if (meter)
      return t('complaints.form.meterSerial', { serial: meter.serial });
    return draft.meterId && t('complaints.form.meterGone');
  }

  return (
    <>
      {meters && !followUpOf && (
        <Question
          label={t('complaints.form.meter')}
          hint={meterHint()}
          problem={tried && !meterId ? t('complaints.form.chooseMeter') : null}>
          {meters.length > 0 ? (
            <ChoiceChips
              label={t('complaints.form.meter')}
              options={meters.map(option => ({
                value: option.id,
                label: meterName(option),
              }))}
              value={meterId ?? null}
              onChange={chosen =>
                chosen !== meterId &&
                edit({ meterId: chosen, paymentReference: undefined })
              }
            />
          ) : (
            <ActionButton
              kind="outline"
              icon="plus"
              label={t('complaints.form.addMeter')}
              onPress={() => navigation.navigate('AddMeter')}
            />
          )}
        </Question>
      )}
      <Question
        label={t('complaints.form.category')}
        problem={
          tried && !category ? t('complaints.form.chooseCategory') : null
        }>
        <ChoiceChips
          label={t('complaints.form.category')}
          options={COMPLAINT_CATEGORIES.map(value => ({
            value,
            ...categoryLook(value),
          }))}
          value={category ?? null}
          onChange={onCategory}
        />
      </Question>
      {alike && !corrects && (
        <Banner
          tone="notice"
          title={t('complaints.form.alreadyOpenTitle')}
          message={t('complaints.form.alreadyOpen', {
            reference: alike.reference,
          })}>
          <ActionButton
            kind="link"
            label={t('complaints.view', { reference: alike.reference })}
            onPress={() =>
              navigation.push('ComplaintDetail', { complaintId: alike.id })
            }
          />
        </Banner>
      )}
      {category === 'RechargeNotCredited' && meter && (
        <PaymentChoice
          key={meter.id}
          meter={meter}
          chosen={paymentReference}
          onChoose={chosen => edit({ paymentReference: chosen })}
        />
      )}
    </>
  );
};

export default SubjectFields;

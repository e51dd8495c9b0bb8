import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { COMPLAINT_CATEGORIES } from '@smart-gas-meter/domain/wire/complaints';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, ChoiceChips } from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { heldComplaint, useComplaints } from 'src/hooks';
import { meterName } from 'src/utils/meters';
import { revises } from 'src/utils/sentDraft';
import { categoryLook } from 'src/wording/complaintWords';
import type { ComplaintForm } from '../useComplaintForm';
import PaymentChoice from './PaymentChoice';
import Question from './Question';

interface SubjectFieldsProps {
  form: ComplaintForm;
  meters: Meter[];
  onOpen(complaintId: string): void;
}

/** What the complaint is about, and what the customer should know before writing it. */
const SubjectFields = ({ form, meters, onOpen }: SubjectFieldsProps) => {
  const { t } = useTranslation();
  const { draft, meterId, tried, edit } = form;
  const { category, followUpOf, paymentReference } = draft;
  const meter = meters.find(({ id }) => id === meterId);
  const earlier = followUpOf && heldComplaint(followUpOf);
  const listed = useComplaints().data;
  const arrived = listed?.find(other => revises(draft, other));
  const alike = listed?.find(
    other =>
      isOpen(other.status) &&
      other.meterId === meterId &&
      other.category === category &&
      other.requestId !== draft.requestId,
  );

  return (
    <>
      {arrived && (
        <Banner
          tone="notice"
          message={t('complaints.form.arrived', {
            reference: arrived.reference,
          })}
        />
      )}
      {earlier && (
        <Banner
          tone="notice"
          icon="reopen"
          message={t('complaints.form.follows', {
            reference: earlier.reference,
          })}
        />
      )}
      {!followUpOf && (
        <Question
          label={t('complaints.form.meter')}
          hint={
            meter && t('complaints.form.meterSerial', { serial: meter.serial })
          }
          problem={tried && !meterId ? t('complaints.form.chooseMeter') : null}>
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
          onChange={chosen => edit({ category: chosen })}
        />
      </Question>
      {category === 'Leak' && <LeakReminder />}
      {alike && (
        <Banner
          tone="notice"
          title={t('complaints.form.alreadyOpenTitle')}
          message={t('complaints.form.alreadyOpen', {
            reference: alike.reference,
          })}>
          <ActionButton
            kind="link"
            label={t('complaints.view', { reference: alike.reference })}
            onPress={() => onOpen(alike.id)}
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

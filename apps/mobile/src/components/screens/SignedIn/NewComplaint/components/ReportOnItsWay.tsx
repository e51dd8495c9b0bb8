import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startCorrection } from 'src/complaints/drafts';
import { isAbout } from 'src/complaints/outbox';
import { sendOutbox } from 'src/complaints/sending';
import { latestDetails } from 'src/complaints/unsentItems';
import {
  Across,
  ActionButton,
  Down,
  IconDisc,
  Label,
  OfflineBanner,
  Panel,
  PhotoRow,
  PhotoSheet,
  ScreenFrame,
  type ShownPhoto,
} from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { useAttempt, useOnline, useUnsent } from 'src/hooks';
import type { OutgoingReport } from 'src/types/complaints';
import type { ScreenProps } from 'src/types/routes';
import { gaps } from 'src/theme';
import { categoryLook, unconfirmedLine } from 'src/wording/complaintWords';
import PhonePhotoTile from './PhonePhotoTile';

interface ReportOnItsWayProps extends Pick<
  ScreenProps<'NewComplaint'>,
  'navigation'
> {
  report: OutgoingReport;
}

/** It may have arrived, so it can be corrected but neither changed nor discarded. */
const ReportOnItsWay = ({ report, navigation }: ReportOnItsWayProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useUnsent();
  const attempt = useAttempt(report);
  const [photo, setPhoto] = useState<ShownPhoto | null>(null);
  const details = latestDetails(unsent, report);
  const photos = unsent.outbox
    .filter(isAbout(report.about))
    .filter(item => item.kind === 'Photo');
  const isFirstTry = attempt?.running && !attempt.failure;
  const correct = () =>
    navigation.push('NewComplaint', {
      draftId: startCorrection(report.about, details),
    });

  return (
    <>
      <ScreenFrame
        title={categoryLook(details.category).label}
        footer={
          <>
            <OfflineBanner />
            <ActionButton
              icon="refresh"
              label={t(
                isFirstTry
                  ? 'complaints.form.send'
                  : 'complaints.outbox.tryNow',
              )}
              disabled={!online}
              busy={attempt?.running}
              onPress={() => sendOutbox(isAbout(report.about))}
            />
          </>
        }>
        {details.category === 'Leak' && <LeakReminder />}
        <Panel>
          <Across gap={gaps.medium} align="flex-start">
            <IconDisc
              icon={isFirstTry ? 'send' : 'clock'}
              tone={isFirstTry ? 'notice' : 'caution'}
            />
            <Down gap={gaps.hair} grow aria-live="polite">
              <Label size="large" weight="semibold" role="heading">
                {t(
                  `complaints.outbox.${isFirstTry ? 'onItsWay.Report' : 'unconfirmedTitle'}`,
                )}
              </Label>
              <Label size="small" ink="soft">
                {isFirstTry
                  ? t('complaints.outbox.sending')
                  : unconfirmedLine(attempt?.failure)}
              </Label>
            </Down>
          </Across>
        </Panel>
        <Panel title={t('complaints.outbox.written')}>
          <Label selectable>{details.description}</Label>
          {photos.length > 0 && (
            <PhotoRow>
              {photos.map(({ name }, index) => (
                <PhonePhotoTile
                  key={name}
                  name={name}
                  number={index + 1}
                  onView={setPhoto}
                />
              ))}
            </PhotoRow>
          )}
          <ActionButton
            kind="outline"
            icon="edit"
            label={t('complaints.outbox.correct')}
            onPress={correct}
          />
        </Panel>
      </ScreenFrame>
      <PhotoSheet photo={photo} onClose={() => setPhoto(null)} />
    </>
  );
};

export default ReportOnItsWay;

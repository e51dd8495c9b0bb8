import type { AccountSettings } from '@smart-gas-meter/domain/wire/account';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSettings } from 'src/account/profile';
import {
  ActionButton,
  Banner,
  Lines,
  LinkLine,
  SwitchLine,
} from 'src/components/common';
import { openAppSettings } from 'src/device/appSettings';
import { reportCrash } from 'src/device/crashReports';
import { notificationTray } from 'src/device/notifications';
import { useAction, useInFront } from 'src/hooks';
import { pushChannel } from 'src/notices/pushChannel';
import { failureLine } from 'src/wording/failureWords';
import { thresholdLabel } from '../settingsModel';

/** Checked again on coming back from the phone's settings. */
function useBlockedByPhone(wanted: boolean) {
  const [allowed, setAllowed] = useState(true);
  const inFront = useInFront();
  const check = () =>
    notificationTray.isAllowed().then(setAllowed, reportCrash);
  // Android's prompt itself takes the app from the front, so coming back must not ask again.
  useEffect(() => {
    if (wanted) void pushChannel.register().then(check);
  }, [wanted]);
  useEffect(() => {
    if (inFront) void check();
  }, [inFront]);
  return wanted && !allowed;
}

interface AlertChoicesProps {
  settings: AccountSettings;
  currency: string | undefined;
  onEditThreshold(): void;
}

const AlertChoices = ({
  settings,
  currency,
  onEditThreshold,
}: AlertChoicesProps) => {
  const { t } = useTranslation();
  const blocked = useBlockedByPhone(settings.notifyOn);
  const [chosen, setChosen] = useState(settings.notifyOn);
  const switching = useAction((notifyOn: boolean) => {
    setChosen(notifyOn);
    return saveSettings({ notifyOn });
  });

  return (
    <>
      <Lines>
        <SwitchLine
          icon="bell"
          label={t('accounts.settings.notifications')}
          detail={t('accounts.settings.notificationsDetail')}
          on={switching.busy ? chosen : settings.notifyOn}
          onChange={switching.run}
        />
        {currency !== undefined && (
          <LinkLine
            icon="wallet"
            label={t('accounts.settings.threshold')}
            detail={thresholdLabel(settings, currency)}
            onPress={onEditThreshold}
          />
        )}
      </Lines>
      {switching.failure && (
        <Banner
          title={t('accounts.settings.notSaved')}
          message={failureLine(switching.failure)}
        />
      )}
      {!settings.notifyOn && (
        <Banner
          tone="caution"
          message={t('accounts.settings.notificationsOff')}
        />
      )}
      {blocked && (
        <Banner tone="caution" message={t('accounts.settings.blocked')}>
          <ActionButton
            kind="link"
            label={t('accounts.settings.openPhoneSettings')}
            onPress={() => openAppSettings().catch(reportCrash)}
          />
        </Banner>
      )}
    </>
  );
};

export default AlertChoices;

import { HIGHEST_THRESHOLD } from '@smart-gas-meter/domain/wire/account';
import type { Decimal } from '@smart-gas-meter/domain/wire/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSettings } from 'src/account/profile';
import { ActionButton, Banner, Down, EntryField } from 'src/components/common';
import { useAction } from 'src/hooks';
import { amountLabel, currencySign } from 'src/utils/format';
import { flashMessage } from 'src/utils/toast';
import { failureLine } from 'src/wording/failureWords';
import { readThreshold } from '../settingsModel';

interface ThresholdFormProps {
  saved: Decimal | null;
  currency: string;
  onSaved(): void;
}

const ThresholdForm = ({ saved, currency, onSaved }: ThresholdFormProps) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(
    saved === null ? '' : String(Number(saved)),
  );
  const threshold = readThreshold(typed);
  const saving = useAction(async (lowBalanceThreshold: Decimal | null) => {
    await saveSettings({ lowBalanceThreshold });
    flashMessage(t('accounts.settings.thresholdSaved'));
    onSaved();
  });
  const save = () => threshold !== null && saving.run(String(threshold));
  const invalid = t('accounts.settings.thresholdInvalid', {
    most: amountLabel(HIGHEST_THRESHOLD, currency),
  });

  return (
    <>
      <EntryField
        prominent
        label={t('accounts.settings.thresholdField')}
        prefix={currencySign(currency)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        problem={typed.trim() && threshold === null ? invalid : null}
        hint={t('accounts.settings.thresholdHint')}
        inputMode="numeric"
      />
      {saving.failure && <Banner message={failureLine(saving.failure)} />}
      <Down>
        <ActionButton
          label={t('accounts.save')}
          onPress={save}
          busy={saving.busy}
          disabled={threshold === null}
        />
        {saved !== null && (
          <ActionButton
            kind="link"
            label={t('accounts.settings.followPlan')}
            onPress={() => saving.run(null)}
          />
        )}
      </Down>
    </>
  );
};

export default ThresholdForm;

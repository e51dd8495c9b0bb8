import {
  isNicknameTooLong,
  tidyNickname,
} from '@smart-gas-meter/domain/nickname';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, NicknameField } from 'src/components/common';
import { useAction } from 'src/hooks/useAction';
import { keepMeter } from 'src/hooks/useMeters';
import { renameMeter } from 'src/networking/meters';
import { failureLine } from 'src/utils/failureWords';
import { showToast } from 'src/utils/toast';

const RenameForm = ({ meter, onSaved }: { meter: Meter; onSaved(): void }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(meter.nickname ?? '');
  const tooLong = isNicknameTooLong(typed);
  const saving = useAction(async () => {
    if (tooLong) return;
    keepMeter(await renameMeter(meter.id, tidyNickname(typed)));
    showToast(t('accounts.detail.renamed'));
    onSaved();
  });

  return (
    <>
      <NicknameField
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => saving.run()}
      />
      {saving.failure && <Banner message={failureLine(saving.failure)} />}
      <ActionButton
        label={t('accounts.save')}
        onPress={saving.run}
        busy={saving.busy}
        disabled={tooLong}
      />
    </>
  );
};

export default RenameForm;

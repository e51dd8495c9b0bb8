import {
  isNicknameTooLong,
  tidyNickname,
} from '@smart-gas-meter/domain/nickname';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountApi } from 'src/account/api';
import { keepMeter } from 'src/account/linkedMeters';
import { ActionButton, Banner, NicknameField } from 'src/components/common';
import { useAction } from 'src/hooks';
import { renameMeter } from 'src/networking';
import { flashMessage } from 'src/utils/toast';
import { failureLine } from 'src/wording/failureWords';

const RenameForm = ({ meter, onSaved }: { meter: Meter; onSaved(): void }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(meter.nickname ?? '');
  const tooLong = isNicknameTooLong(typed);
  const saving = useAction(async () => {
    if (tooLong) return;
    keepMeter(await renameMeter(accountApi, meter.id, tidyNickname(typed)));
    flashMessage(t('accounts.detail.renamed'));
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

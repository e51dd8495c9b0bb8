import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { heldMeters } from 'src/account/linkedMeters';
import { accountSettings } from 'src/account/profile';
import {
  ChoiceChips,
  Label,
  Lines,
  LinkLine,
  Panel,
  ResourceView,
  ScreenFrame,
  Sheet,
} from 'src/components/common';
import { appVersion } from 'src/device/appVersion';
import { useResource, useSupplier } from 'src/hooks';
import { APPEARANCES, chooseAppearance, useAppearance } from 'src/theme';
import type { ScreenProps } from 'src/types/routes';
import { openLink } from 'src/utils/contact';
import AccountHolder from './components/AccountHolder';
import AlertChoices from './components/AlertChoices';
import LanguageChoice from './components/LanguageChoice';
import LeavingSheets from './components/LeavingSheets';
import ThresholdForm from './components/ThresholdForm';

const BLOCK_HEIGHTS = [130];

const Settings = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const settings = useResource(accountSettings());
  const appearance = useAppearance();
  const supplier = useSupplier();
  const policyUrl = supplier?.privacyPolicyUrl;
  const currency = supplier?.currency ?? heldMeters()[0]?.currency;
  const [sheet, setSheet] = useState<'threshold' | 'signOut' | 'delete' | null>(
    null,
  );
  const closeSheet = () => setSheet(null);

  return (
    <>
      <ScreenFrame title={t('accounts.settings.title')}>
        <AccountHolder />
        <ResourceView resource={settings} heights={BLOCK_HEIGHTS}>
          {saved => (
            <AlertChoices
              settings={saved}
              currency={currency}
              onEditThreshold={() => setSheet('threshold')}
            />
          )}
        </ResourceView>
        <LanguageChoice />
        <Panel title={t('accounts.settings.appearance')}>
          <ChoiceChips
            grow
            label={t('accounts.settings.appearance')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`accounts.settings.appearances.${value}`),
            }))}
            value={appearance}
            onChange={chooseAppearance}
          />
        </Panel>
        <Lines>
          {policyUrl !== undefined && (
            <LinkLine
              role="link"
              icon="shield"
              label={t('common.privacyPolicy')}
              onPress={() => openLink(policyUrl)}
            />
          )}
          <LinkLine
            icon="document"
            label={t('accounts.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </Lines>
        <Lines>
          <LinkLine
            icon="signOut"
            label={t('accounts.settings.signOut')}
            onPress={() => setSheet('signOut')}
          />
          <LinkLine
            icon="trash"
            tone="problem"
            label={t('accounts.settings.delete')}
            onPress={() => setSheet('delete')}
          />
        </Lines>
        <Label size="note" ink="faint" centred selectable>
          {t('accounts.settings.version', { version: appVersion() })}
        </Label>
      </ScreenFrame>
      {settings.data && currency !== undefined && (
        <Sheet
          open={sheet === 'threshold'}
          title={t('accounts.settings.threshold')}
          onClose={closeSheet}>
          <ThresholdForm
            saved={settings.data.lowBalanceThreshold}
            currency={currency}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
      <LeavingSheets
        signingOut={sheet === 'signOut'}
        deleting={sheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
};

export default Settings;

import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, Label, Panel } from 'src/components/common';
import { useLanguage } from 'src/hooks';
import { TRANSLATIONS } from 'src/i18n';
import { chooseLanguage } from 'src/stores/language';

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: TRANSLATIONS[value].name,
}));

const LanguageChoice = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Panel title={t('accounts.settings.language')}>
      <ChoiceChips
        grow
        label={t('accounts.settings.language')}
        options={OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
      <Label size="note" ink="soft">
        {t('accounts.settings.languageDetail')}
      </Label>
    </Panel>
  );
};

export default LanguageChoice;

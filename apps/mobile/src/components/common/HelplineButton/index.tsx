import { useTranslation } from 'react-i18next';
import { useHelpline } from 'src/hooks';
import { openContact } from 'src/utils/contact';
import ActionButton from '../ActionButton';

const HelplineButton = ({ kind }: { kind?: 'outline' | 'link' }) => {
  const { t } = useTranslation();
  const helpline = useHelpline();
  return (
    <ActionButton
      kind={kind}
      icon="call"
      label={t('credit.remedy.call', { helpline })}
      onPress={() => openContact(helpline)}
    />
  );
};

export default HelplineButton;

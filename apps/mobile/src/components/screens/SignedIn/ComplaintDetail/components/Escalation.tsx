import { useTranslation } from 'react-i18next';
import { FactLine, LinkLine } from 'src/components/common';
import { useHelpline, useSupplier } from 'src/hooks';
import { contactLink, openContact } from 'src/utils/contact';

/** Who to turn to when the complaint itself has not worked. */
const Escalation = () => {
  const { t } = useTranslation();
  const helpline = useHelpline();
  const contact = useSupplier()?.escalationContact ?? helpline;
  const label = t('complaints.detail.escalate');
  const link = contactLink(contact);
  if (!link) return <FactLine label={label} value={contact} />;
  return (
    <LinkLine
      icon={link.startsWith('tel:') ? 'call' : 'mail'}
      label={label}
      detail={contact}
      onPress={() => openContact(contact)}
    />
  );
};

export default Escalation;

import { useTranslation } from 'react-i18next';
import { Banner } from 'src/components/common';

/** Goes before the keypad and every sync: the gas may have run out, and credit been paid, since the phone last heard. */
const ApplianceWarning = () => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="caution"
      {...t('bluetooth.appliances', { returnObjects: true })}
    />
  );
};

export default ApplianceWarning;

import { useTranslation } from 'react-i18next';
import { Banner } from 'src/components/common';

/** The safety step before any delivery, by Bluetooth or by keypad. */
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

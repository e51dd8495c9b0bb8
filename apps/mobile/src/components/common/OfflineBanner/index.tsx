import { useTranslation } from 'react-i18next';
import { useOnline } from 'src/hooks';
import Banner from '../Banner';

/** Says why the button under it is disabled. Draws nothing while online. */
const OfflineBanner = () => {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="caution" icon="offline" message={t('common.noConnection')} />
  );
};

export default OfflineBanner;

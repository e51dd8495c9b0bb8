import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { useTranslation } from 'react-i18next';
import { Banner, SpotlightPanel } from 'src/components/common';
import { useOnline } from 'src/hooks';
import { useCramped } from 'src/theme';
import { creditLabel } from '../syncModel';
import ApplianceWarning from './ApplianceWarning';
import Headline from './Headline';
import LinkPicture from './LinkPicture';

/** Says why Bluetooth is needed before the system asks for it. */
const Introduction = ({ waiting }: { waiting: CreditToken[] }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const credit = creditLabel(waiting);
  // Large text would push the warning out of sight, with Start still in reach.
  const warnFirst = useCramped();
  return (
    <>
      {credit && warnFirst && <ApplianceWarning />}
      <SpotlightPanel>
        <LinkPicture live={false} />
        {credit ? (
          <Headline
            title={t('bluetooth.intro.carry.title', { credit })}
            message={t('bluetooth.intro.carry.message')}
          />
        ) : (
          <Headline {...t('bluetooth.intro.read', { returnObjects: true })} />
        )}
      </SpotlightPanel>
      {credit && !warnFirst && <ApplianceWarning />}
      {!credit && !online && (
        <Banner
          tone="notice"
          icon="offline"
          message={t('bluetooth.intro.offline')}
        />
      )}
    </>
  );
};

export default Introduction;

import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import { useTranslation } from 'react-i18next';
import { Banner, SpotlightPanel } from 'src/components/common';
import { useOnline } from 'src/hooks';
import { useCramped } from 'src/theme';
import { waitingLabel } from 'src/topUp/advice';
import ApplianceWarning from './ApplianceWarning';
import Headline from './Headline';
import LinkPicture from './LinkPicture';

interface IntroductionProps {
  position: CreditPosition | null;
  currency?: string;
}

/** Says why Bluetooth is needed before the system asks for it. */
const Introduction = ({ position, currency }: IntroductionProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const credit =
    position?.waiting && currency ? waitingLabel(position, currency) : null;
  // Large text would push the warning out of sight, with Start still in reach.
  const warnFirst = useCramped();
  return (
    <>
      {warnFirst && <ApplianceWarning />}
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
      {!warnFirst && <ApplianceWarning />}
      {(!credit || position?.waitingElsewhere !== 0) && !online && (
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

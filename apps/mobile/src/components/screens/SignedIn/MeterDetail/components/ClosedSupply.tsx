import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import {
  FactLine,
  Figure,
  HelplineButton,
  Label,
  Lines,
  Panel,
} from 'src/components/common';
import type { Closing } from 'src/wording/meterWords';
import PageLink from './PageLink';

interface ClosedSupplyProps {
  meter: Pick<Meter, 'id' | 'consumerNumber' | 'serial'>;
  closing: Closing;
}

/** What a customer who has moved out still has: a sum to settle, and their records. */
const ClosedSupply = ({ meter, closing }: ClosedSupplyProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <Figure
          size="giant"
          label={closing.label}
          value={closing.sum}
          ink={closing.ink}
        />
        <Label ink="soft">{closing.message}</Label>
        <HelplineButton kind="outline" />
      </Panel>
      <Lines>
        <PageLink route="Statements" meterId={meter.id} />
        <PageLink route="Usage" meterId={meter.id} />
      </Lines>
      <Label size="small" ink="soft" centred>
        {t('moves.readOnly')}
      </Label>
      <Lines>
        <FactLine
          label={t('accounts.meter.consumerNumber')}
          value={meter.consumerNumber}
        />
        <FactLine label={t('accounts.meter.serial')} value={meter.serial} />
      </Lines>
    </>
  );
};

export default ClosedSupply;

import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { useTranslation } from 'react-i18next';
import { Banner, Down, Label, Panel, TokenDigits } from 'src/components/common';
import { gaps } from 'src/theme';
import { amountLabel } from 'src/utils/format';

/** The safety step before any delivery, and the way that needs neither Bluetooth nor a network. */
const WaitingCredit = ({ tokens }: { tokens: CreditToken[] }) => {
  const { t } = useTranslation();
  const count = tokens.length;
  if (count === 0) return null;
  return (
    <>
      <Banner
        tone="caution"
        {...t('bluetooth.appliances', { returnObjects: true })}
      />
      <Panel title={t('bluetooth.keypad.title')}>
        <Label size="small" ink="soft">
          {t('bluetooth.keypad.how', { count })}
        </Label>
        {tokens.map(({ id, token, amount, currency }, index) => (
          <Down key={id} gap={gaps.tiny}>
            {count > 1 && (
              <Label size="note" weight="medium">
                {t('bluetooth.keypad.which', {
                  position: index + 1,
                  total: count,
                  amount: amountLabel(amount, currency),
                })}
              </Label>
            )}
            <TokenDigits token={token} />
          </Down>
        ))}
      </Panel>
    </>
  );
};

export default WaitingCredit;

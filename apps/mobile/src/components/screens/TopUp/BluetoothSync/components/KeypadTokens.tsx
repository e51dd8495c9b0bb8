import { useTranslation } from 'react-i18next';
import { Down, Label, Panel, TokenDigits } from 'src/components/common';
import type { HeldToken } from 'src/stores/syncData';
import { gaps } from 'src/theme';
import { amountLabel } from 'src/utils/format';

interface KeypadTokensProps {
  tokens: HeldToken[];
  /** The keypad would refuse them too, for now. */
  forLater?: boolean;
}

/** The way that needs neither Bluetooth nor a network. */
const KeypadTokens = ({ tokens, forLater }: KeypadTokensProps) => {
  const { t } = useTranslation();
  const count = tokens.length;
  if (count === 0) return null;
  return (
    <Panel title={t(`bluetooth.keypad.${forLater ? 'later' : 'title'}`)}>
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
  );
};

export default KeypadTokens;

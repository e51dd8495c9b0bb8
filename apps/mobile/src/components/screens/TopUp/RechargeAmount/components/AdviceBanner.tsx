import { useTranslation } from 'react-i18next';
import { ActionButton, Banner } from 'src/components/common';
import type { Advice } from 'src/topUp/advice';
import { amountLabel } from 'src/utils/format';

interface AdviceBannerProps {
  advice: Advice;
  currency: string;
  onChoose(amount: number): void;
}

const AdviceBanner = ({
  advice: { tone, title, message, betterAmount },
  currency,
  onChoose,
}: AdviceBannerProps) => {
  const { t } = useTranslation();
  return (
    <Banner tone={tone} title={title} message={message}>
      {betterAmount !== undefined && (
        <ActionButton
          kind="link"
          label={t('quickPay.advice.useAmount', {
            least: amountLabel(betterAmount, currency),
          })}
          onPress={() => onChoose(betterAmount)}
        />
      )}
    </Banner>
  );
};

export default AdviceBanner;

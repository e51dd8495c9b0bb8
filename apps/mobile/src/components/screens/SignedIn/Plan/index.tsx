import { moneyOf } from '@smart-gas-meter/domain/money';
import type { Plan as PlanTerms } from '@smart-gas-meter/domain/wire/usage';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FactLine,
  Figure,
  IconLine,
  Label,
  Lines,
  Panel,
  ResourceView,
  Rule,
  ScreenFrame,
  SpotlightPanel,
} from 'src/components/common';
import { useMeterName, usePlan } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import { moneyLabel } from 'src/utils/format';
import { calendarLabel } from 'src/wording/dates';

const LOADING_HEIGHTS = [152, 98, 140];

const Terms = ({ plan }: { plan: PlanTerms }) => {
  const { t } = useTranslation();
  const hasFixedCharge = moneyOf(plan.fixedMonthly) > 0;
  const fixedCharge = (amount: string) =>
    moneyOf(amount) > 0
      ? t('statements.plan.aMonth', {
          amount: moneyLabel(amount, plan.currency),
        })
      : t('statements.plan.none');
  return (
    <>
      <SpotlightPanel>
        <Label size="title" role="heading">
          {plan.name}
        </Label>
        <Rule />
        <Figure
          label={t('statements.plan.rate')}
          value={moneyLabel(plan.ratePerScm, plan.currency)}
          unit={t('statements.plan.perScm')}
        />
      </SpotlightPanel>
      {plan.lateOnMeter && (
        <Banner
          tone="notice"
          {...t('statements.plan.late', { returnObjects: true })}
        />
      )}
      <Lines>
        <FactLine
          label={t('statements.plan.fixed')}
          value={fixedCharge(plan.fixedMonthly)}
        />
        <FactLine
          label={t('statements.plan.validFrom')}
          value={calendarLabel(plan.validFrom)}
        />
      </Lines>
      {plan.comingPrices?.map(price => (
        <Lines key={price.validFrom}>
          <FactLine
            label={t('statements.plan.coming')}
            value={calendarLabel(price.validFrom)}
          />
          <FactLine
            label={t('statements.plan.rate')}
            value={t('statements.plan.ratePerScm', {
              amount: moneyLabel(price.ratePerScm, plan.currency),
            })}
          />
          <FactLine
            label={t('statements.plan.fixed')}
            value={fixedCharge(price.fixedMonthly)}
          />
        </Lines>
      ))}
      <Panel title={t('statements.plan.benefits')}>
        {plan.benefits.map((benefit, index) => (
          <IconLine key={index} name="checkCircle" ink="accent" beside="normal">
            <Label>{benefit}</Label>
          </IconLine>
        ))}
        {plan.benefits.length === 0 && (
          <Label ink="soft">{t('statements.plan.noBenefits')}</Label>
        )}
      </Panel>
      {hasFixedCharge && (
        <Label size="note" ink="faint" centred>
          {t('statements.plan.fixedNote')}
        </Label>
      )}
    </>
  );
};

const Plan = ({ route }: ScreenProps<'Plan'>) => {
  const { t } = useTranslation();
  const { meterId } = route.params;
  const plan = usePlan(meterId);
  return (
    <ScreenFrame
      title={t('statements.plan.title')}
      subtitle={useMeterName(meterId)}
      pullToRefresh={plan}>
      <ResourceView resource={plan} heights={LOADING_HEIGHTS}>
        {terms => <Terms plan={terms} />}
      </ResourceView>
    </ScreenFrame>
  );
};

export default Plan;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, SegmentBar } from 'src/components/common';
import { useMeterName } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import PaymentHistory from './components/PaymentHistory';
import StatementList from './components/StatementList';

const TABS = ['statements', 'payments'] as const;

const Statements = ({ route }: ScreenProps<'Statements'>) => {
  const { t } = useTranslation();
  const { meterId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('statements');
  return (
    <ScreenFrame
      title={t('statements.title')}
      subtitle={useMeterName(meterId)}
      holdsList
      pinned={
        <SegmentBar
          label={t('statements.tabs.label')}
          options={TABS.map(value => ({
            value,
            label: t(`statements.tabs.${value}`),
          }))}
          value={tab}
          onChange={chosen => setTab(chosen)}
        />
      }>
      {tab === 'statements' ? (
        <StatementList meterId={meterId} />
      ) : (
        <PaymentHistory meterId={meterId} />
      )}
    </ScreenFrame>
  );
};

export default Statements;

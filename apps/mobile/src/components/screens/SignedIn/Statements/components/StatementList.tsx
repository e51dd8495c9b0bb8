import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Across,
  Banner,
  Down,
  Icon,
  Label,
  NoticePanel,
  Panel,
  ResourceList,
  Spinner,
  StateTag,
} from 'src/components/common';
import { useMeter, useStatements } from 'src/hooks';
import type { CallFailure } from 'src/networking';
import { gaps } from 'src/theme';
import { failureLine } from 'src/wording/failureWords';
import { statementLine } from '../statementsModel';
import { useInvoiceShare } from '../useInvoiceShare';

const LOADING_HEIGHTS = [82, 82, 82, 82];

interface StatementCardProps {
  statement: Statement;
  isClosed: boolean;
  busy: boolean;
  failure: CallFailure | null;
  onPress(): void;
}

const StatementCard = ({
  statement,
  isClosed,
  busy,
  failure,
  onPress,
}: StatementCardProps) => {
  const { t } = useTranslation();
  const line = statementLine(statement, isClosed);
  return (
    <Down>
      <Panel
        onPress={onPress}
        aria-label={line.spoken}
        aria-busy={busy}
        accessibilityHint={t('statements.list.hint')}>
        <Down gap={gaps.tiny}>
          <Across spread wrap style={styles.row}>
            <Label weight="semibold">{line.month}</Label>
            <Label weight="semibold">{line.amount}</Label>
          </Across>
          <Across wrap style={styles.row}>
            <Label size="small" ink="soft" style={styles.use}>
              {line.scm}
            </Label>
            <StateTag label={line.status} tone={line.tone} />
            {busy ? <Spinner /> : <Icon name="download" ink="accent" />}
          </Across>
          {line.advice && (
            <Label size="note" ink="soft">
              {line.advice}
            </Label>
          )}
        </Down>
      </Panel>
      {failure && (
        <Banner
          message={t('statements.list.failed', { why: failureLine(failure) })}
        />
      )}
    </Down>
  );
};

const StatementList = ({ meterId }: { meterId: string }) => {
  const { t } = useTranslation();
  const statements = useStatements(meterId);
  const isClosed = useMeter(meterId).data?.closed !== undefined;
  const { share, stateOf } = useInvoiceShare(statements.refresh);
  return (
    <ResourceList
      list={statements}
      heights={LOADING_HEIGHTS}
      renderItem={statement => (
        <StatementCard
          statement={statement}
          isClosed={isClosed}
          {...stateOf(statement)}
          onPress={() => void share(statement)}
        />
      )}
      empty={
        <NoticePanel
          icon="document"
          title={t('statements.list.emptyTitle')}
          message={t('statements.list.emptyMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  use: { flexGrow: 1 },
});

export default StatementList;

import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import { useTranslation } from 'react-i18next';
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
import { useStatements } from 'src/hooks/useStatements';
import type { CallFailure } from 'src/networking/failure';
import { gaps } from 'src/theme';
import { failureLine } from 'src/utils/failureWords';
import { statementLine } from '../statementsModel';
import { useInvoiceShare } from '../useInvoiceShare';

const LOADING_HEIGHTS = [82, 82, 82, 82];

interface StatementCardProps {
  statement: Statement;
  busy: boolean;
  failure: CallFailure | null;
  onPress(): void;
}

const StatementCard = ({
  statement,
  busy,
  failure,
  onPress,
}: StatementCardProps) => {
  const { t } = useTranslation();
  const line = statementLine(statement);
  return (
    <Down>
      <Panel
        onPress={onPress}
        aria-label={line.spoken}
        aria-busy={busy}
        accessibilityHint={t('statements.list.hint')}>
        <Across gap={gaps.medium}>
          <Down gap={gaps.tiny} grow>
            <Across spread wrap>
              <Label weight="semibold">{line.month}</Label>
              <Label weight="semibold">{line.amount}</Label>
            </Across>
            <Across spread wrap>
              <Label size="small" ink="soft">
                {line.scm}
              </Label>
              <StateTag label={line.status} tone={line.tone} />
            </Across>
          </Down>
          {busy ? <Spinner /> : <Icon name="download" ink="accent" />}
        </Across>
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
  const { share, stateOf } = useInvoiceShare(statements.refresh);
  return (
    <ResourceList
      list={statements}
      heights={LOADING_HEIGHTS}
      renderItem={statement => (
        <StatementCard
          statement={statement}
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

export default StatementList;

import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import moment from 'moment';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import { moneyLabel, scmLabel } from 'src/utils/format';

export function statementLine(statement: Statement, isClosed: boolean) {
  const words = {
    month: moment
      .utc(statement.month, 'YYYY-MM')
      .format(t('statements.formats.fullMonth')),
    amount: moneyLabel(statement.amount, statement.currency),
    scm: scmLabel(statement.consumptionScm),
    status: t(`statements.list.${statement.status}`),
  };
  const due = statement.status === 'Due';
  const tone: Tone = due ? 'caution' : 'good';
  // A list that the first release stored has no figure.
  const advice =
    due && statement.due
      ? t(isClosed ? 'moves.dueMeaning' : 'statements.list.dueMeaning', {
          due: moneyLabel(statement.due, statement.currency),
        })
      : null;
  const spoken = [t('statements.list.spoken', words), advice];
  return { ...words, tone, advice, spoken: spoken.filter(Boolean).join('. ') };
}

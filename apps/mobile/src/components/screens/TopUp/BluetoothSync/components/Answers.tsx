import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Across, Down, IconDisc, Label, Lines } from 'src/components/common';
import { gaps } from 'src/theme';
import { deliveryLine } from '../syncModel';
import { tokenDeliveries, type SyncRun, type TokenDelivery } from '../syncRun';

const Answer = ({ found }: { found: TokenDelivery }) => {
  const { t } = useTranslation();
  const { amount, words } = deliveryLine(found);
  const refused = found.delivery === 'refused';
  return (
    <Across accessible gap={gaps.medium} style={styles.line}>
      <IconDisc
        icon={refused ? 'close' : 'check'}
        tone={refused ? 'problem' : 'good'}
      />
      <Down gap={0} grow>
        <Label weight="medium">{amount}</Label>
        <Label size="note" ink={refused ? 'problem' : 'soft'}>
          {words}
        </Label>
        {refused && found.token.paymentReference !== undefined && (
          <Label size="note" ink="soft" selectable>
            {t('bluetooth.tokens.reference', {
              reference: found.token.paymentReference,
            })}
          </Label>
        )}
      </Down>
    </Across>
  );
};

/** Each token that the meter gave a final answer to. */
const Answers = ({ run }: { run: SyncRun }) => {
  const answered = tokenDeliveries(run).filter(
    ({ delivery }) => delivery !== 'waiting',
  );
  if (answered.length === 0) return null;
  return (
    <Lines>
      {answered.map(found => (
        <Answer key={found.token.id} found={found} />
      ))}
    </Lines>
  );
};

const styles = StyleSheet.create({ line: { paddingVertical: 10 } });

export default Answers;

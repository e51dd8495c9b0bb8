import { useTranslation } from 'react-i18next';
import {
  Across,
  ActionButton,
  Down,
  IconDisc,
  Label,
  Panel,
  StateTag,
  TokenDigits,
} from 'src/components/common';
import { gaps } from 'src/theme';
import type { tokenCard } from '../tokenModel';

interface TokenCardProps {
  card: ReturnType<typeof tokenCard>;
  onComplain(): void;
}

const TokenCard = ({ card, onComplain }: TokenCardProps) => {
  const { t } = useTranslation();
  return (
    <Panel>
      <Across accessible tabIndex={0} gap={gaps.medium}>
        <IconDisc icon={card.icon} tone={card.tone} />
        <Down gap={0} grow>
          <Across spread wrap>
            <Label size="title">{card.amount}</Label>
            <StateTag label={card.tag} tone={card.tone} />
          </Across>
          <Label size="note" ink="soft">
            {card.paid}
          </Label>
        </Down>
      </Across>
      <Down gap={gaps.hair}>
        <Label size="small">{card.story}</Label>
        <Label size="note" ink="faint" selectable>
          {card.reference}
        </Label>
      </Down>
      {card.digits && <TokenDigits token={card.digits} />}
      <ActionButton
        kind={card.refused ? 'outline' : 'link'}
        icon="message"
        label={t(
          card.refused
            ? 'bluetooth.tokens.complain'
            : 'complaints.reportProblem',
        )}
        onPress={onComplain}
      />
    </Panel>
  );
};

export default TokenCard;

import {
  Across,
  Down,
  Figure,
  Icon,
  IconDisc,
  Label,
  Panel,
} from 'src/components/common';
import { gaps, useCramped } from 'src/theme';
import type { Closing } from 'src/wording/meterWords';

interface ClosedSummaryProps {
  name: string;
  closing: Closing;
  onPress(): void;
}

/** The card of a supply that its customer has left. */
const ClosedSummary = ({ name, closing, onPress }: ClosedSummaryProps) => {
  const { when, label, sum, ink } = closing;
  const cramped = useCramped();
  return (
    <Panel onPress={onPress} aria-label={`${name}, ${when}, ${label} ${sum}`}>
      <Across gap={gaps.medium}>
        {!cramped && <IconDisc icon="lock" tone="neutral" />}
        <Down gap={0} grow>
          <Label size="large" weight="semibold">
            {name}
          </Label>
          <Label size="note" ink="soft">
            {when}
          </Label>
        </Down>
        <Icon name="chevronRight" ink="faint" />
      </Across>
      <Figure label={label} value={sum} ink={ink} />
    </Panel>
  );
};

export default ClosedSummary;

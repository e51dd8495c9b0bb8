import { ActButton } from '../../acts/ActButton';
import { giveCredit } from '../../acts/creditActs';
import type { Supply } from '../../networking/records';

export const SupplyActs = ({ supply }: { supply: Supply }) =>
  !supply.closedAt && <ActButton act={giveCredit(supply)} look="main" />;

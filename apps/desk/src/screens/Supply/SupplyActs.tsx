import { ActButton } from '../../acts/ActButton';
import { giveCredit } from '../../acts/creditActs';
import { changeDetails, changePlan } from '../../acts/customerActs';
import {
  recordMove,
  recordMoveIn,
  replaceMeter,
  settleWithLeaver,
} from '../../acts/handoverActs';
import { useApi } from '../../networking/api';
import type { Supply } from '../../networking/records';

export function SupplyActs({ supply }: { supply: Supply }) {
  const plans = useApi('get', '/backoffice/plans').data?.plans;
  if (supply.closedAt) {
    const isEmpty = supply.tenancies.every(({ closedAt }) => closedAt);
    return (
      <>
        <ActButton act={changeDetails(supply)} look="plain" />
        {isEmpty && <ActButton act={recordMoveIn(supply)} look="plain" />}
        {Number(supply.owed) !== 0 && (
          <ActButton act={settleWithLeaver(supply)} look="main">
            Settle
          </ActButton>
        )}
      </>
    );
  }
  return (
    <>
      {plans && <ActButton act={changePlan(supply, plans)} look="plain" />}
      <ActButton act={changeDetails(supply)} look="plain" />
      <ActButton act={replaceMeter(supply)} look="plain" />
      <ActButton act={recordMove(supply)} look="plain" />
      <ActButton act={giveCredit(supply)} look="main" />
    </>
  );
}

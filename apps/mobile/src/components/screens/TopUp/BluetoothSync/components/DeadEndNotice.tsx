import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NoticePanel } from 'src/components/common';
import { deadEndNotice, type DeadEnd } from '../syncModel';

const DeadEndNotice = ({
  deadEnd,
  serial,
}: {
  deadEnd: DeadEnd;
  serial: string;
}) => {
  const notice = deadEndNotice(deadEnd, serial);
  // The panel's live region arrives with its words, so it has no change to read out.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(notice.title),
    [notice.title],
  );
  return <NoticePanel {...notice} />;
};

export default DeadEndNotice;

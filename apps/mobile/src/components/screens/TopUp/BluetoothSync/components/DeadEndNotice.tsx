import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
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
  useEffect(() => {
    // Elsewhere the panel's live region reads it out.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice.title]);
  return <NoticePanel {...notice} />;
};

export default DeadEndNotice;

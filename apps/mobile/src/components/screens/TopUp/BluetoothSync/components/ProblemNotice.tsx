import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NoticePanel } from 'src/components/common';
import { problemNotice, type ShownProblem } from '../syncModel';

const ProblemNotice = ({
  problem,
  serial,
}: {
  problem: ShownProblem;
  serial: string;
}) => {
  const notice = problemNotice(problem, serial);
  // The panel's live region arrives with its words, so it has no change to read out.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(notice.title),
    [notice.title],
  );
  return <NoticePanel {...notice} />;
};

export default ProblemNotice;

import { NoticePanel } from 'src/components/common';
import { useAnnouncement } from 'src/hooks';
import { problemNotice, type ShownProblem } from '../syncModel';

const ProblemNotice = ({
  problem,
  serial,
}: {
  problem: ShownProblem;
  serial: string;
}) => {
  const notice = problemNotice(problem, serial);
  useAnnouncement(notice.title, notice.message);
  return <NoticePanel {...notice} />;
};

export default ProblemNotice;

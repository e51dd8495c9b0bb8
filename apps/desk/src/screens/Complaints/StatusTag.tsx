import { Tag, type Tone } from '../../common/Tag';
import type { Complaint } from '../../networking/records';
import { inWords } from '../../utils/format';

const TONES: Record<Complaint['status'], Tone> = {
  Open: 'notice',
  InProgress: 'notice',
  Reopened: 'caution',
  Resolved: 'good',
  Closed: 'neutral',
};

export const StatusTag = ({ status }: Pick<Complaint, 'status'>) => (
  <Tag tone={TONES[status]}>{inWords(status)}</Tag>
);

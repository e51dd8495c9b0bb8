export type Tone = 'good' | 'caution' | 'problem' | 'notice' | 'neutral';

export const Tag = ({ tone, children }: { tone: Tone; children: string }) => (
  <span className={`tag ${tone}`}>{children}</span>
);

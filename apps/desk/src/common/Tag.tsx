import type { ReactNode } from 'react';

export type Tone = 'good' | 'caution' | 'problem' | 'notice' | 'neutral';

export const Tag = ({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}) => <span className={`tag ${tone}`}>{children}</span>;

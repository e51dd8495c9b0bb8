import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export const Panel = ({ title, aside, children }: PanelProps) => (
  <section className="panel stack" aria-label={title}>
    <div className="spread">
      <h2>{title}</h2>
      {aside}
    </div>
    {children}
  </section>
);

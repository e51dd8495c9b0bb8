import { useId, type ReactNode } from 'react';

interface CardProps {
  title: string;
  /** A few words beside the title. */
  note?: ReactNode;
  /** Why the last action failed. */
  problem?: string;
  children: ReactNode;
}

export function Card({ title, note, problem, children }: CardProps) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="card-head">
        <h2 id={titleId}>{title}</h2>
        {note && <span className="soft">{note}</span>}
      </div>
      {children}
      {problem && (
        <p className="banner" role="alert">
          {problem}
        </p>
      )}
    </section>
  );
}

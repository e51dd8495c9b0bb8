import type { ReactNode } from 'react';

interface PageTitleProps {
  title: string;
  note?: ReactNode;
  children?: ReactNode;
}

export const PageTitle = ({ title, note, children }: PageTitleProps) => (
  <div className="spread">
    <div>
      <h1>
        <bdi>{title}</bdi>
      </h1>
      {note && <p className="soft">{note}</p>}
    </div>
    <div className="line">{children}</div>
  </div>
);

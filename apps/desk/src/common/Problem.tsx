import type { ReactNode } from 'react';
import { Icon } from './Icon';

export const Problem = ({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}) =>
  error instanceof Error && (
    <div className="banner problem" role="alert">
      <Icon name="warning" />
      <p>{error.message}</p>
      {children}
    </div>
  );

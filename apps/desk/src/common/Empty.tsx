import type { IconName } from '../assets/icons';
import { Icon } from './Icon';

export const Empty = ({
  icon,
  children,
}: {
  icon?: IconName;
  children: string;
}) => (
  <p className="empty">
    {icon && <Icon name={icon} />}
    {children}
  </p>
);

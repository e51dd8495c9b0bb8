import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { gaps, type Tone, useCramped } from 'src/theme';
import Down from '../Down';
import Icon from '../Icon';
import IconDisc from '../IconDisc';
import Label from '../Label';
import Tappable from '../Tappable';

interface LinkLineProps extends Omit<
  ComponentProps<typeof Tappable>,
  'children'
> {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

const LinkLine = ({
  label,
  detail,
  icon,
  tone = 'neutral',
  trailing = <Icon name="chevronRight" ink="faint" />,
  ...tappable
}: LinkLineProps) => {
  const cramped = useCramped();
  return (
    <Tappable pressedScale={0.98} {...tappable} style={styles.line}>
      {icon && !cramped && <IconDisc icon={icon} tone={tone} />}
      <Down gap={0} grow>
        <Label weight="medium" ink={tappable.disabled ? 'faint' : 'main'}>
          {label}
        </Label>
        {detail !== undefined && (
          <Label size="note" ink="soft">
            {detail}
          </Label>
        )}
      </Down>
      {trailing}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.medium,
    paddingVertical: 10,
  },
});

export default LinkLine;

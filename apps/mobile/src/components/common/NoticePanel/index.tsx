import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { gaps, type Tone } from 'src/theme';
import ActionButton, { type ButtonAction } from '../ActionButton';
import Down from '../Down';
import IconDisc from '../IconDisc';
import Label from '../Label';
import Panel from '../Panel';

interface NoticePanelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** Says that there is nothing to show, or what happened, and what to do next. */
const NoticePanel = ({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: NoticePanelProps) => (
  <Panel style={styles.panel}>
    <Down centred aria-live="polite">
      <IconDisc icon={icon} tone={tone} size={56} />
      <Label size="title" role="heading" centred style={styles.title}>
        {title}
      </Label>
      {message !== undefined && (
        <Label ink="soft" centred>
          {message}
        </Label>
      )}
    </Down>
    {children}
    {action && <ActionButton {...action} />}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { gap: gaps.gutter, paddingVertical: gaps.wide },
  title: { marginTop: gaps.tiny },
});

export default NoticePanel;

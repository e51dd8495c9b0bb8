import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { useLettering } from 'src/hooks';
import { corners, gaps, paletteStyles, type Tone } from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import IconDisc from '../IconDisc';
import Label from '../Label';
import Spinner from '../Spinner';

const MARK = 28;

export interface TimelineStep {
  title: string;
  state: 'done' | 'active' | 'ahead' | 'failed';
  /** A short line under the title, such as a time. */
  detail?: string;
  /** Longer text, such as a supplier's note. */
  note?: string;
  /** These two replace the state's own mark. */
  icon?: IconName;
  tone?: Tone;
}

const Mark = ({ state, icon, tone }: TimelineStep) => {
  const styles = useStyles();
  if (icon) return <IconDisc icon={icon} tone={tone} size={MARK} />;
  if (state === 'done')
    return <IconDisc icon="check" tone={tone} size={MARK} />;
  if (state === 'failed')
    return <IconDisc icon="close" tone="problem" size={MARK} />;
  return (
    <View style={styles.mark}>
      {state === 'active' ? <Spinner /> : <View style={styles.ring} />}
    </View>
  );
};

const StepTimeline = ({ steps }: { steps: readonly TimelineStep[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const levelWithMark = {
    marginTop: (MARK - useLettering('normal').lineHeight) / 2,
  };
  return (
    <View role="list">
      {steps.map((step, index) => {
        const { title, state, detail, note } = step;
        const last = index === steps.length - 1;
        const spoken = [
          title,
          step.icon ? null : t(`common.step.${state}`),
          detail,
          note,
        ];
        return (
          <Across
            key={index}
            role="listitem"
            accessible
            aria-label={spoken.filter(Boolean).join('. ')}
            gap={gaps.medium}
            align="stretch">
            <Down gap={0} centred>
              <Mark {...step} />
              {!last && <View style={styles.thread} />}
            </Down>
            <Down
              gap={gaps.hair}
              grow
              style={[levelWithMark, !last && styles.spaced]}>
              <Label weight="medium" ink={state === 'ahead' ? 'faint' : 'main'}>
                {title}
              </Label>
              {detail ? (
                <Label size="note" ink="soft">
                  {detail}
                </Label>
              ) : null}
              {note ? <Label size="small">{note}</Label> : null}
            </Down>
          </Across>
        );
      })}
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 12,
    height: 12,
    borderRadius: corners.capsule,
    borderWidth: 1.5,
    borderColor: palette.fieldStroke,
  },
  thread: {
    flex: 1,
    width: 1.5,
    marginVertical: gaps.hair,
    backgroundColor: palette.outline,
  },
  spaced: { paddingBottom: gaps.gutter },
}));

export default StepTimeline;

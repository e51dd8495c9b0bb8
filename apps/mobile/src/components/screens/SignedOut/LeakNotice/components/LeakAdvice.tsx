import { useTranslation } from 'react-i18next';
import {
  Across,
  ActionButton,
  type ButtonAction,
  Down,
  Figure,
  IconDisc,
  Label,
  Panel,
  Rule,
  ScreenFrame,
  SpotlightPanel,
} from 'src/components/common';
import { useHelpline } from 'src/hooks';
import { gaps, useCramped } from 'src/theme';
import { openContact } from 'src/utils/contact';

const STEPS = [
  ['flames', 'flame'],
  ['valve', 'valve'],
  ['air', 'wind'],
  ['leave', 'signOut'],
] as const;

interface LeakAdviceProps {
  /** Offered under the call, never in its place. */
  afterwards?: ButtonAction;
  onBack?(): void;
}

/** Needs no session and no network: the words and the number are in the app. */
const LeakAdvice = ({ afterwards, onBack }: LeakAdviceProps) => {
  const { t } = useTranslation();
  const number = useHelpline();
  const cramped = useCramped();
  return (
    <ScreenFrame
      title={t('complaints.leak.title')}
      onBack={onBack}
      footer={
        <>
          <ActionButton
            icon="call"
            label={t('complaints.leak.call')}
            spoken={t('complaints.leak.callSpoken', { number })}
            onPress={() => openContact(number)}
          />
          {afterwards && <ActionButton kind="link" {...afterwards} />}
        </>
      }>
      <SpotlightPanel alarm>
        <Across gap={gaps.medium}>
          {!cramped && <IconDisc icon="warning" />}
          <Down gap={0} grow>
            <Label size="title" role="heading">
              {t('complaints.leak.act')}
            </Label>
            <Label size="small" ink="soft">
              {t('complaints.leak.notInstead')}
            </Label>
          </Down>
        </Across>
        <Rule />
        <Figure label={t('complaints.leak.helpline')} value={number} />
      </SpotlightPanel>
      <Panel>
        <Down gap={gaps.gutter} role="list">
          {STEPS.map(([step, icon]) => (
            <Across
              key={step}
              role="listitem"
              accessible
              gap={gaps.medium}
              align="flex-start">
              {!cramped && <IconDisc icon={icon} tone="problem" />}
              <Down gap={gaps.hair} grow>
                <Label weight="semibold">
                  {t(`complaints.leak.steps.${step}.title`)}
                </Label>
                <Label size="small" ink="soft">
                  {t(`complaints.leak.steps.${step}.detail`)}
                </Label>
              </Down>
            </Across>
          ))}
        </Down>
      </Panel>
    </ScreenFrame>
  );
};

export default LeakAdvice;

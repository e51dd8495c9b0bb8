import { useTranslation } from 'react-i18next';
import { Panel, SpotlightPanel, StepTimeline } from 'src/components/common';
import { progressSteps, stepTitle } from '../syncModel';
import type { SyncRun } from '../syncRun';
import Headline from './Headline';
import LinkPicture from './LinkPicture';

const Progress = ({ run }: { run: SyncRun }) => {
  const { t } = useTranslation();
  return (
    <>
      <SpotlightPanel>
        <LinkPicture live />
        <Headline
          title={stepTitle(run.step)}
          message={t('bluetooth.step.stayClose')}
        />
      </SpotlightPanel>
      <Panel>
        <StepTimeline steps={progressSteps(run)} />
      </Panel>
    </>
  );
};

export default Progress;

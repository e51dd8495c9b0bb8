import { useTranslation } from 'react-i18next';
import { useHelpline } from 'src/hooks';
import type { Advice } from 'src/topUp/advice';
import { openContact } from 'src/utils/contact';
import Across from '../Across';
import ActionButton, { type ButtonAction } from '../ActionButton';
import Banner from '../Banner';

interface AdviceBannersProps {
  advice: Advice[];
  onSync?(): void;
  /** Complaints need an account, so without this the way to the supplier is the helpline. */
  onComplain?(topic: Advice['topic']): void;
  onAmount?(amount: number): void;
}

/** Each piece of advice, with its way out if this screen can offer it. */
const AdviceBanners = ({
  advice,
  onSync,
  onComplain,
  onAmount,
}: AdviceBannersProps) => {
  const { t } = useTranslation();
  const helpline = useHelpline();

  function actionFor({
    topic,
    remedy,
    better,
  }: Advice): ButtonAction | undefined {
    if (remedy === 'sync')
      return onSync && { label: t('credit.remedy.sync'), onPress: onSync };
    if (remedy === 'supplier') {
      return onComplain
        ? {
            label: t('credit.remedy.complain'),
            onPress: () => onComplain(topic),
          }
        : {
            label: t('credit.remedy.call', { helpline }),
            onPress: () => openContact(helpline),
          };
    }
    return (
      better &&
      onAmount && {
        label: better.label,
        onPress: () => onAmount(better.amount),
      }
    );
  }

  return advice.map(item => {
    const { tone, title, message } = item;
    const complaint = item.remedy === 'sync' &&
      onComplain && {
        label: t('complaints.reportProblem'),
        onPress: () => onComplain(item.topic),
      };
    const actions = [actionFor(item), complaint].flatMap(one => one || []);
    return (
      <Banner key={title} tone={tone} title={title} message={message}>
        {actions.length > 0 && (
          <Across wrap gap={0}>
            {actions.map(action => (
              <ActionButton key={action.label} kind="link" {...action} />
            ))}
          </Across>
        )}
      </Banner>
    );
  });
};

export default AdviceBanners;

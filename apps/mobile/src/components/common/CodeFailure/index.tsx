import { useTranslation } from 'react-i18next';
import type { CallFailure } from 'src/networking';
import { codeFailureLine } from 'src/wording/codeWords';
import ActionButton from '../ActionButton';
import Banner from '../Banner';

interface CodeFailureProps {
  failure: CallFailure;
  onHaveCode(): void;
}

/** Only the reply may have been lost, or an earlier code may still be alive. */
const mayHaveCode = ({ kind, code }: CallFailure) =>
  kind === 'refused' ? code === 'TooManyTries' : code !== 'CodeNotSent';

/** Why asking for a code failed, with a way on for someone who got one all the same. */
const CodeFailure = ({ failure, onHaveCode }: CodeFailureProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Banner message={codeFailureLine(failure)} />
      {mayHaveCode(failure) && (
        <ActionButton
          kind="link"
          label={t('accounts.code.haveOne')}
          onPress={onHaveCode}
        />
      )}
    </>
  );
};

export default CodeFailure;

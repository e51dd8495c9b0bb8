import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Down,
  FlameMark,
  KeptReceipts,
  Label,
  RoundButton,
  ScreenFrame,
  Tappable,
} from 'src/components/common';
import { useKeptReceipts, useSupplier } from 'src/hooks';
import { leftUnsent } from 'src/stores/complaintDrafts';
import { chooseAppearance, gaps, useCramped, usePalette } from 'src/theme';
import type { ScreenProps } from 'src/types/routes';
import { openLink } from 'src/utils/contact';
import BurnerArt from './components/BurnerArt';
import LanguageButton from './components/LanguageButton';
import UnsentReminder from './components/UnsentReminder';

const Welcome = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { t } = useTranslation();
  const { dark } = usePalette();
  const cramped = useCramped();
  const kept = useKeptReceipts();
  const left = leftUnsent.read();
  const policyUrl = useSupplier()?.privacyPolicyUrl;

  return (
    <ScreenFrame
      title={t('common.appName')}
      leading={
        <View style={styles.mark}>
          <FlameMark size={26} />
        </View>
      }
      trailing={
        <>
          <LanguageButton />
          <RoundButton
            icon={dark ? 'sun' : 'moon'}
            label={t(
              dark
                ? 'quickPay.welcome.lightTheme'
                : 'quickPay.welcome.darkTheme',
            )}
            onPress={() => chooseAppearance(dark ? 'light' : 'dark')}
          />
        </>
      }>
      <KeptReceipts
        receipts={kept}
        onOpen={requestId =>
          navigation.navigate('PaymentResult', { requestId })
        }
      />
      <Down style={styles.middle}>
        {/* "Keep the flame on" is no thing to say beside a leak. */}
        {left ? (
          <UnsentReminder {...left} />
        ) : (
          <>
            {!cramped && <BurnerArt />}
            <Label size="figure" role="heading" centred>
              {t('quickPay.welcome.headline')}
            </Label>
            <Label size="large" ink="soft" centred>
              {t('quickPay.welcome.lead')}
            </Label>
          </>
        )}
      </Down>
      <Down gap={gaps.medium}>
        <ActionButton
          kind={left ? 'outline' : 'main'}
          label={t('quickPay.welcome.quickPay')}
          onPress={() => navigation.navigate('QuickPayLookup')}
        />
        <ActionButton
          kind={left ? 'main' : 'outline'}
          label={t('quickPay.welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <ActionButton
          kind="link"
          icon="warning"
          label={t('quickPay.welcome.leak')}
          onPress={() => navigation.navigate('LeakNotice')}
        />
      </Down>
      {policyUrl !== undefined && (
        <Tappable
          role="link"
          onPress={() => openLink(policyUrl)}
          style={styles.policy}>
          <Label size="note" ink="soft" centred style={styles.underlined}>
            {t('common.privacyPolicy')}
          </Label>
        </Tappable>
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  mark: { paddingLeft: gaps.small },
  policy: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -gaps.gutter,
  },
  underlined: { textDecorationLine: 'underline' },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: gaps.small },
});

export default Welcome;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountUser } from 'src/account/profile';
import { Down, Icon, Label } from 'src/components/common';
import { useResource, useSession } from 'src/hooks';
import { corners, gaps, paletteStyles } from 'src/theme';

const BADGE_SIZE = 72;

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

const AccountHolder = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const atSignIn = useSession()?.user;
  const user = useResource(accountUser()).data ?? atSignIn;
  if (!user) return null;

  return (
    <Down centred gap={gaps.hair} accessible>
      <View style={styles.badge} aria-hidden>
        {user.name ? (
          <Label
            size="headline"
            weight="semibold"
            ink="accent"
            maxFontSizeMultiplier={1}>
            {initialsOf(user.name)}
          </Label>
        ) : (
          <Icon name="person" size={32} ink="accent" />
        )}
      </View>
      <Label size="title" centred>
        {user.name || t('accounts.settings.yourAccount')}
      </Label>
      <Label size="small" ink="soft" centred>
        {user.phone ?? user.email}
      </Label>
    </Down>
  );
};

const useStyles = paletteStyles(palette => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: gaps.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.capsule,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
}));

export default AccountHolder;

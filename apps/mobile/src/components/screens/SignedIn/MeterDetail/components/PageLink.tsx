import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkLine } from 'src/components/common';
import type { RootNavigation } from 'src/types/routes';

const ICONS = {
  MeterTokens: 'keypad',
  Usage: 'chart',
  Statements: 'receipt',
  Plan: 'document',
} as const;

interface PageLinkProps {
  route: keyof typeof ICONS;
  meterId: string;
}

const PageLink = ({ route, meterId }: PageLinkProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <LinkLine
      icon={ICONS[route]}
      tone="good"
      label={t(`accounts.detail.pages.${route}.label`)}
      detail={t(`accounts.detail.pages.${route}.detail`)}
      onPress={() => navigation.navigate(route, { meterId })}
    />
  );
};

export default PageLink;

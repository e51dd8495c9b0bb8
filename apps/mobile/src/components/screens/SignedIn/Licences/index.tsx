import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import notices from 'src/assets/notices.json';
import { Label, Rule, ScreenFrame } from 'src/components/common';
import { gaps } from 'src/theme';
import LicenceLine from './components/LicenceLine';

/** The third-party notices, whose licences ask that their text goes with each copy. */
const Licences = () => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <ScreenFrame holdsList title={t('accounts.licences.title')}>
      <FlashList
        data={notices.works}
        extraData={opened}
        renderItem={({ item, index }) => (
          <LicenceLine
            {...item}
            terms={notices.terms[item.terms] ?? ''}
            open={index === opened}
            onPress={() => setOpened(index === opened ? null : index)}
          />
        )}
        ItemSeparatorComponent={Rule}
        ListHeaderComponent={
          <Label ink="soft">{t('accounts.licences.lead')}</Label>
        }
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: gaps.gutter, paddingBottom: gaps.wide },
});

export default Licences;

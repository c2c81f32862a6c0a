import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, showActionSheet } from '@/components/ui';
import { createThemedStyles, radii } from '@/theme';

import { TabSlot } from './TabSlot';

export function AddButton(): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const styles = useStyles();

  function openAddSheet(): void {
    showActionSheet({
      title: t('add.title'),
      actions: [
        {
          icon: 'storefront-outline',
          label: t('add.listing'),
          description: t('add.listingDescription'),
          onPress: () => navigation.navigate('ListingEditor'),
        },
        {
          icon: 'chatbubbles-outline',
          label: t('add.thread'),
          description: t('add.threadDescription'),
          onPress: () => navigation.navigate('NewThread'),
        },
        {
          icon: 'people-outline',
          label: t('add.group'),
          description: t('add.groupDescription'),
          onPress: () => navigation.navigate('NewGroup'),
        },
      ],
    });
  }

  return (
    <TabSlot label={t('add.label')} onPress={openAddSheet}>
      <View style={styles.disc}>
        <Icon name="add" size={30} color="onAccent" />
      </View>
    </TabSlot>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Taller than the slot's icon box, so it rises above the bar.
  disc: {
    ...shadows.accent,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

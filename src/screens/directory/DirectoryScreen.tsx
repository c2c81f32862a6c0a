import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BrandMark, IconButton, PillButton, Screen, TabHeader } from '@/components/ui';
import { DirectoryList, DirectoryMap, QuickFilters, SearchBar } from '@/features/directory';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'favorites', 'common']);
  const navigation = useNavigation();
  const [isMapShown, setIsMapShown] = useState(false);

  function toggleMap(): void {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:appName')}
          leading={<BrandMark variant="pin" size={34} />}
          actions={
            <>
              <PillButton
                icon={isMapShown ? 'list' : 'map-outline'}
                label={t(isMapShown ? 'showList' : 'showMap')}
                onPress={toggleMap}
              />
              <IconButton
                icon="heart-outline"
                label={t('favorites:title')}
                onPress={() => navigation.navigate('Favorites')}
              />
            </>
          }
        />
      }
    >
      <SearchBar />
      <QuickFilters />
      {isMapShown ? <DirectoryMap onShowList={toggleMap} /> : <DirectoryList />}
    </Screen>
  );
}

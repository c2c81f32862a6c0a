import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { BrandMark, IconButton, PillButton, Screen, TabHeader } from '@/components/ui';
import { DirectoryList, DirectoryMap, QuickFilters, SearchBar } from '@/features/directory';

/** Below this width, at the default text size, the toggle's label would wrap the header. */
const MIN_LABELED_TOGGLE_WIDTH = 330;

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'favorites', 'common']);
  const navigation = useNavigation();
  const [isMapShown, setIsMapShown] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const ToggleButton = width / fontScale < MIN_LABELED_TOGGLE_WIDTH ? IconButton : PillButton;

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
              <ToggleButton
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

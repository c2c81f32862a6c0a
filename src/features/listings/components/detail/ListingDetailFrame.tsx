import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, useRefreshControl } from '@/components/ui';
import { radii } from '@/theme';

import { DETAIL_COVER_HEIGHT } from './ListingDetailContent';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';

interface ListingDetailFrameProps {
  title: string;
  /** Round buttons at the header's end. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Whether the cover is a picture, which needs a shade under a light status bar. */
  shaded?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** A `ListingDetailContent`. */
  children: ReactNode;
}

/** A screen whose header floats over the cover and becomes a bar once the cover has scrolled away. */
export function ListingDetailFrame({
  title,
  actions,
  footer,
  shaded = true,
  onRefresh,
  children,
}: ListingDetailFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [isOverCover, setIsOverCover] = useState(true);
  const coverEndOffset = DETAIL_COVER_HEIGHT - radii.sheet - FLOATING_HEADER_HEIGHT - insets.top;

  return (
    <Screen edgeToEdge avoidKeyboard={false} footer={footer}>
      <FloatingHeader title={title} actions={actions} isOverCover={isOverCover} shaded={shaded} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsOverCover(nativeEvent.contentOffset.y < coverEndOffset)}
        contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, openWebPage, PressableScale, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/theme';

import { callPhoneNumber, openWhatsApp } from '../../externalLinks';
import type { Listing } from '../../types';

/** The share of the window that the longest label needs at the default text size. */
const MIN_COLUMN_WIDTH = 96;

const CONTACTS = [
  { field: 'bookingUrl', icon: 'calendar-outline', open: openWebPage },
  { field: 'orderUrl', icon: 'bag-handle-outline', open: openWebPage },
  { field: 'inquiryUrl', icon: 'help-circle-outline', open: openWebPage },
  { field: 'phone', icon: 'call-outline', open: callPhoneNumber },
  { field: 'whatsapp', icon: 'logo-whatsapp', open: openWhatsApp },
] as const;

export function ContactTiles({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('listings');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const contacts = CONTACTS.flatMap((contact) => {
    const target = listing[contact.field];
    return target ? [{ ...contact, target }] : [];
  });
  if (contacts.length === 0) return null;

  // Rows are balanced: five tiles make 3 + 2, not 4 + 1.
  const maxColumnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 2);
  const columnCount = Math.ceil(contacts.length / Math.ceil(contacts.length / maxColumnCount));
  const isIconBesideLabel = columnCount <= (isLargeText ? 1 : 2);

  return (
    <View style={styles.grid}>
      {contacts.map(({ field, icon, open, target }) => (
        <View key={field} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <PressableScale
            role="link"
            aria-label={t(`links.${field}`)}
            onPress={() => open(target)}
            style={[styles.tile, isIconBesideLabel && styles.wideTile]}
          >
            <Icon name={icon} size={22} color="accent" />
            <Text
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={1.6}
              style={!isIconBesideLabel && styles.stackedLabel}
            >
              {t(`links.${field}`)}
            </Text>
          </PressableScale>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  stackedLabel: { fontSize: 12 },
  wideTile: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
  },
}));

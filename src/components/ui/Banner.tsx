import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/api';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, tones, useTheme, type Tone } from '@/theme';

import type { Action } from './actions';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const appearances = {
  info: { tone: 'accent', icon: 'information-circle-outline' },
  warning: { tone: 'highlight', icon: 'warning-outline' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
  success: { tone: 'positive', icon: 'checkmark-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof appearances;
  /** A short sentence in bold that runs into the message. */
  title?: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'info',
  title,
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const appearance = appearances[tone];
  const { content, container } = tones[appearance.tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <Icon scalesWithText name={icon ?? appearance.icon} color={content} />
      <View style={styles.body}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.sentences}>
          {title ? (
            <Text
              variant="bodyStrong"
              color={content}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.text}
            >
              {title}
            </Text>
          ) : null}
          <Text color={content} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale hitSlop={spacing.md} onPress={() => action.onPress()}>
            <Text
              variant="bodyStrong"
              color={content}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={[styles.text, styles.action]}
            >
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

export function OfflineBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offlineTitle')}
      message={t('offlineMessage')}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: spacing.xs },
  sentences: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  text: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
  action: { textDecorationLine: 'underline' },
});

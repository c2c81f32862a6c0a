import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, Text, type IconName, type TextProps } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

const ACTION_ICONS: IconName[] = [
  'arrow-redo-outline',
  'copy-outline',
  'create-outline',
  'trash-outline',
];
const SAMPLE_NAME_KEYS = ['samples.firstName', 'samples.secondName'] as const;

// An illustration is a picture of fixed size, so its text does not scale.
function SampleText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function OwnBubble({ statusIcon }: { statusIcon: IconName }): ReactElement {
  const { t } = useTranslation('tutorial');
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.row, styles.ownBubble]}>
      <SampleText color="onAccent">{t('samples.answer')}</SampleText>
      <Icon name={statusIcon} size={15} color="onAccent" />
    </View>
  );
}

function GestureMarker({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name={icon} color="onGold" />
    </View>
  );
}

function ReplyIllustration(): ReactElement {
  const { t } = useTranslation('tutorial');
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.surface}>
          <SampleText>{t('samples.question')}</SampleText>
        </View>
        <GestureMarker icon="arrow-forward" />
      </View>
      <OwnBubble statusIcon="checkmark" />
    </>
  );
}

function ActionsIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.row, styles.trailing]}>
        <GestureMarker icon="finger-print" />
        <OwnBubble statusIcon="checkmark" />
      </View>
      <View style={[styles.surface, styles.row, styles.trailing, styles.toolbar]}>
        {ACTION_ICONS.map((icon) => (
          <Icon key={icon} name={icon} size={24} color="accent" />
        ))}
      </View>
    </>
  );
}

function MentionIllustration(): ReactElement {
  const { t } = useTranslation('tutorial');
  const styles = useStyles();
  return (
    <>
      <View style={styles.surface}>
        {SAMPLE_NAME_KEYS.map((key) => (
          <View key={key} style={styles.row}>
            <Avatar user={{ id: t(key), displayName: t(key) }} size={34} />
            <SampleText variant="bodyStrong">{t(key)}</SampleText>
          </View>
        ))}
      </View>
      <View style={[styles.surface, styles.pill]}>
        <SampleText>{t('samples.mention')}</SampleText>
      </View>
    </>
  );
}

function OfflineIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <Icon name="cloud-offline" size={80} color="accent" />
      <View>
        <OwnBubble statusIcon="time-outline" />
      </View>
    </View>
  );
}

function PrivacyIllustration(): ReactElement {
  const { t } = useTranslation('tutorial');
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <Icon name="shield-checkmark" size={80} color="accent" />
      <View style={[styles.surface, styles.row]}>
        <Icon name="key-outline" color="accent" />
        <SampleText variant="heading">{t('samples.code')}</SampleText>
      </View>
    </View>
  );
}

export const ILLUSTRATIONS = {
  reply: ReplyIllustration,
  actions: ActionsIllustration,
  mention: MentionIllustration,
  offline: OfflineIllustration,
  privacy: PrivacyIllustration,
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { alignItems: 'center', gap: spacing.lg },
  trailing: { alignSelf: 'flex-end' },
  surface: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.card,
  },
  pill: { borderRadius: radii.pill },
  toolbar: { gap: spacing.xl },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 5, backgroundColor: colors.accent },
  marker: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.gold },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark, IconButton, IconDisc, WelcomePattern, type IconName } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

const EMBLEM_SIZE = 60;
// Two rows of the pattern, which is five tiles wide.
const PATTERN_ASPECT_RATIO = 5 / 2;

/** The tile pattern with a back button, and `icon` or else the app's mark on its lower edge. */
export function FormHero({ icon }: { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View>
      <WelcomePattern style={styles.pattern} />
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        onPress={navigation.goBack}
        style={styles.backButton}
      />
      <View style={[styles.emblem, icon && styles.roundEmblem]}>
        {icon ? (
          <IconDisc icon={icon} size={EMBLEM_SIZE} />
        ) : (
          <BrandMark variant="tile" size={EMBLEM_SIZE} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pattern: { width: '100%', aspectRatio: PATTERN_ASPECT_RATIO },
  backButton: { position: 'absolute', top: spacing.md, left: spacing.lg },
  emblem: {
    alignSelf: 'flex-start',
    marginTop: -EMBLEM_SIZE / 2 - spacing.xs,
    marginLeft: spacing.xl - spacing.xs,
    padding: spacing.xs,
    borderRadius: 20,
    backgroundColor: colors.background,
  },
  roundEmblem: { borderRadius: radii.pill },
}));

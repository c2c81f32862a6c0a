import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { useSetFocusTarget } from './layerFocus';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.3;

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  onTitlePress?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  actions,
  onBack,
  backIcon = 'back',
  onTitlePress,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setFocusTarget = useSetFocusTarget();
  const titleContent = (
    <>
      {leading}
      <View style={styles.text}>
        {title ? (
          <Text
            ref={setFocusTarget}
            role="heading"
            variant="heading"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="foregroundSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${backIcon}`)}
        onPress={onBack ?? navigation.goBack}
      />
      {onTitlePress ? (
        <PressableScale onPress={() => onTitlePress()} style={styles.title}>
          {titleContent}
        </PressableScale>
      ) : (
        <View style={styles.title}>{titleContent}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});

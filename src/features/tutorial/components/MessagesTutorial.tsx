import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Overlay, Text, useAnnouncement, useSetFocusTarget } from '@/components/ui';
import { createThemedStyles, radii, spacing, useIsLargeText, useReducedMotion } from '@/theme';

import { ILLUSTRATIONS } from './illustrations';

const PAGE_NAMES = ['reply', 'actions', 'mention', 'offline', 'privacy'] as const;
const MAX_CARD_WIDTH = 400;

export function MessagesTutorial({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('tutorial');
  return (
    <Overlay label={t('title')} onRequestClose={onClose}>
      <TutorialCard onClose={onClose} />
    </Overlay>
  );
}

function TutorialCard({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['tutorial', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_CARD_WIDTH);
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGE_NAMES.length - 1;

  function showNextPage(): void {
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <View style={[styles.card, { width }]}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          style={styles.pager}
        >
          {PAGE_NAMES.map((name, index) => (
            <TutorialPage key={name} name={name} width={width} isCurrent={index === pageIndex} />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <View
            accessible
            role="img"
            aria-label={t('position', { position: pageIndex + 1, total: PAGE_NAMES.length })}
            style={styles.dots}
          >
            {PAGE_NAMES.map((name, index) => (
              <View key={name} style={[styles.dot, index === pageIndex && styles.currentDot]} />
            ))}
          </View>
          <View style={styles.actions}>
            {!isLastPage && (
              <Button
                variant="secondary"
                label={t('common:actions.skip')}
                onPress={onClose}
                style={styles.action}
              />
            )}
            <Button
              label={isLastPage ? t('finish') : t('common:actions.next')}
              onPress={isLastPage ? onClose : showNextPage}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

interface TutorialPageProps {
  name: (typeof PAGE_NAMES)[number];
  width: number;
  isCurrent: boolean;
}

function TutorialPage({ name, width, isCurrent }: TutorialPageProps): ReactElement {
  const { t } = useTranslation('tutorial');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Illustration = ILLUSTRATIONS[name];
  const title = t(`pages.${name}.title`);
  const message = t(`pages.${name}.message`);
  const setFocusTarget = useSetFocusTarget();
  const isFirst = name === PAGE_NAMES[0];
  // A screen reader starts on the first page, then stays on Next while the pages change.
  useAnnouncement(isCurrent && !isFirst ? `${title}. ${message}` : undefined);

  return (
    <ScrollView
      aria-hidden={!isCurrent}
      bounces={false}
      style={{ width }}
      contentContainerStyle={isLargeText && styles.centeredPage}
    >
      {!isLargeText && (
        <View aria-hidden style={styles.illustration}>
          <Illustration />
        </View>
      )}
      <View style={styles.text}>
        <Text
          ref={isFirst ? setFocusTarget : undefined}
          role="heading"
          variant="heading"
          align="center"
        >
          {title}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {message}
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  card: {
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  pager: { flexGrow: 0 },
  centeredPage: { flexGrow: 1, justifyContent: 'center' },
  illustration: {
    justifyContent: 'center',
    gap: spacing.md,
    height: 232,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.accentContainer,
  },
  text: { gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.lg, padding: spacing.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
  currentDot: { width: 24, backgroundColor: colors.accent },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Badge, Button, CoverStrip, Sheet } from '@/components/ui';
import { getAppVersion } from '@/lib/appVersion';
import { createThemedStyles, fontFamilies, radii, spacing, typography } from '@/theme';

// The library's headings have no accessibility role.
const MARKDOWN_RULES: RenderRules = {
  heading3: (node, children) => (
    <View key={node.key} accessible role="heading">
      {children}
    </View>
  ),
};

export function ReleaseNotesSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['releaseNotes', 'settings']);
  const markdownStyles = useMarkdownStyles();

  return (
    <Sheet
      visible
      title={t('title')}
      onClose={onDismiss}
      footer={<Button label={t('dismiss')} onPress={onDismiss} />}
    >
      <View>
        <CoverStrip seed={1} rowCount={2} style={styles.cover} />
        <View style={styles.version}>
          <Badge tone="scrim" label={t('settings:about.version', { version: getAppVersion() })} />
        </View>
      </View>
      <Markdown rules={MARKDOWN_RULES} style={markdownStyles}>
        {t('markdown')}
      </Markdown>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.bubble },
  version: { position: 'absolute', left: spacing.md, bottom: spacing.md },
});

const useMarkdownStyles = createThemedStyles(({ colors }) => ({
  body: { ...typography.body, color: colors.foregroundSecondary, gap: spacing.xs },
  heading3: { ...typography.heading, color: colors.foreground },
  paragraph: { marginTop: 0, marginBottom: spacing.md },
  // Android ignores a custom font family when a weight is set.
  strong: { fontFamily: fontFamilies.semibold, fontWeight: 'normal', color: colors.foreground },
}));

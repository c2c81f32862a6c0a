import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { spacing } from '@/theme';

import type { MenuAction } from './actions';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { useSetFocusTarget } from './layerFocus';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyles } from './RowContent';
import { Sheet } from './Sheet';

interface ActionSheetRequest {
  title?: string;
  actions: readonly MenuAction[];
  onCancel?: () => void;
}

const useActionSheetStore = create<{ request: ActionSheetRequest | null }>(() => ({
  request: null,
}));

export function showActionSheet(request: ActionSheetRequest): void {
  useActionSheetStore.setState({ request });
}

function hideActionSheet(): void {
  useActionSheetStore.setState({ request: null });
}

function cancelActionSheet(): void {
  useActionSheetStore.getState().request?.onCancel?.();
  hideActionSheet();
}

export function ActionSheetHost(): ReactElement | null {
  const { t } = useTranslation();
  const request = useActionSheetStore((state) => state.request);
  useEffect(() => cancelActionSheet, []);
  if (!request) return null;

  return (
    <Sheet visible title={request.title} onClose={cancelActionSheet}>
      <ActionList {...request} />
      {!request.title && (
        <Button variant="secondary" label={t('actions.cancel')} onPress={cancelActionSheet} />
      )}
    </Sheet>
  );
}

function ActionList({ title, actions }: ActionSheetRequest): ReactElement {
  const setFocusTarget = useSetFocusTarget();
  return (
    <View style={styles.actions}>
      {actions.map(({ label, description, icon, destructive, onPress }, index) => (
        <PressableScale
          key={label}
          ref={!title && index === 0 ? setFocusTarget : undefined}
          feedback="highlight"
          aria-label={label}
          accessibilityHint={description}
          onPress={() => {
            hideActionSheet();
            onPress();
          }}
          style={[rowStyles.row, styles.action]}
        >
          <RowContent
            title={label}
            subtitle={description}
            destructive={destructive}
            leading={<IconDisc icon={icon} size={44} tone={destructive ? 'error' : 'accent'} />}
          />
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg },
  action: { paddingVertical: spacing.sm },
});

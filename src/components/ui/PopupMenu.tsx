import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Menu, MenuOptions, MenuTrigger, renderers } from 'react-native-popup-menu';

import { createThemedStyles, radii, spacing, useReducedMotion } from '@/theme';

import type { MenuAction } from './actions';
import { IconButton, type IconButtonProps } from './IconButton';
import { useLayerFocus } from './layerFocus';
import { useOverlayRegistration } from './overlayStack';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyles } from './RowContent';

interface PopupMenuProps extends Pick<IconButtonProps, 'variant' | 'color' | 'loading'> {
  actions: readonly MenuAction[];
  label?: string;
}

export function PopupMenu({ actions, label, ...buttonProps }: PopupMenuProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const menuRef = useRef<Menu>(null);
  const [isOpen, setIsOpen] = useState(false);
  const setFocusTarget = useLayerFocus(isOpen);
  useOverlayRegistration(isOpen);

  function openMenu(): void {
    // The menu is positioned within the window, including the part that the keyboard covers.
    Keyboard.dismiss();
    setIsOpen(true);
    void menuRef.current?.open();
  }

  function closeMenu(): void {
    setIsOpen(false);
    void menuRef.current?.close();
  }

  return (
    <Menu
      ref={menuRef}
      onClose={() => setIsOpen(false)}
      renderer={isMotionReduced ? renderers.NotAnimatedContextMenu : renderers.ContextMenu}
    >
      <IconButton
        {...buttonProps}
        icon="ellipsis-horizontal"
        label={label ?? t('moreOptions')}
        onPress={openMenu}
      />
      {/* The empty trigger anchors the menu under the button. */}
      <MenuTrigger customStyles={{ TriggerTouchableComponent: EmptyTouchable }} />
      <MenuOptions optionsContainerStyle={styles.container}>
        <View role="menu" onAccessibilityEscape={closeMenu} style={styles.options}>
          {actions.map((action, index) => (
            <PressableScale
              key={action.label}
              ref={index === 0 ? setFocusTarget : undefined}
              role="menuitem"
              feedback="highlight"
              onPress={() => {
                closeMenu();
                action.onPress();
              }}
              style={rowStyles.row}
            >
              <RowContent
                title={action.label}
                icon={action.icon}
                destructive={action.destructive}
              />
            </PressableScale>
          ))}
        </View>
      </MenuOptions>
    </Menu>
  );
}

function EmptyTouchable(): null {
  return null;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    width: 250,
    marginTop: spacing.xs,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  options: { borderRadius: radii.bubble, overflow: 'hidden' },
}));

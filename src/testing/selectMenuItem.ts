import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/** Opens the `PopupMenu` whose button is named `menuName`, and presses one of its items. */
export async function selectMenuItem(menuName: string, itemName: string): Promise<void> {
  const menuButton = await screen.findByRole('button', { name: menuName });
  // MenuProvider renders no menu before its layout event. It is the outermost view that has one.
  const [menuProvider] = screen.container.queryAll((element) => Boolean(element.props.onLayout));
  if (!menuProvider) throw new Error('no rendered view has an onLayout handler');
  await fireEvent(menuProvider, 'layout', { nativeEvent: { layout: WINDOW_LAYOUT } });

  await userEvent.press(menuButton);
  await userEvent.press(await screen.findByRole('menuitem', { name: itemName }));
}

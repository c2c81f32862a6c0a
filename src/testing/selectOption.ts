import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses an option of the kit's `Select` by sending the native picker's event. */
export async function selectOption(selectLabel: string, optionLabel: string): Promise<void> {
  const isWheel = Platform.OS === 'ios';
  const collapsedBox = screen.queryByRole('combobox', { name: selectLabel, expanded: false });
  if (collapsedBox) await fireEvent.press(collapsedBox);

  const picker = screen.getAllByLabelText(selectLabel).find((element) => element.props.items);
  const items: { label: string; value: string }[] = picker?.props.items ?? [];
  const index = items.findIndex((item) => item.label === optionLabel);
  if (!picker || index === -1)
    throw new Error(`select ${selectLabel} has no option ${optionLabel}`);

  const nativeEvent = isWheel
    ? { newIndex: index, newValue: items[index]?.value }
    : { position: index };
  await fireEvent(picker, isWheel ? 'change' : 'select', { nativeEvent });
}

import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from './renderApp';

/** Chooses the last option of the OptionPicker named `label`, and returns that option's text. */
export async function chooseLastOption(label) {
  const hasWheel = Platform.OS === 'ios';
  if (hasWheel) await pressControl(new RegExp(`^${label}: `));
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .find((picker) => picker.props.accessibilityLabel === label);
  const option = props.children.at(-1).props;
  await act(async () => props.onValueChange(option.value));
  if (hasWheel) await pressControl('Done');
  return option.label;
}

/** Android hides the field from screen readers, since its picker lies over it. */
export function getPickerField(label, text) {
  return screen.getByLabelText(`${label}: ${text}`, { includeHiddenElements: true });
}

import { TextInput, View } from 'react-native';

/** Typing `YYYY-MM-DD` into the field labeled "Calendar" picks that date. */
export function TestDatePicker({ value, onChange }) {
  return <TextInput aria-label="Calendar" value={value ?? ''} onChangeText={onChange} />;
}

/** Tests read its `uri` and fire its `load`, `pageChange` and `error` events. */
export function TestPdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}

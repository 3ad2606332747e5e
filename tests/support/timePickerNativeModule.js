import { NativeModules } from 'react-native';

// Import this file before the picker library, which requires all four modules on Android.

export const timePickerNativeModule = { open: jest.fn(), dismiss: jest.fn() };

Object.assign(NativeModules, {
  RNCTimePicker: timePickerNativeModule,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';

export const PORTRAIT = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const LANDSCAPE = {
  frame: { x: 0, y: 0, width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

export const KEYBOARD_HEIGHT = 300;

export function emitWindowSize({ width, height }: typeof PORTRAIT.frame) {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export function emitSafeArea(metrics: typeof PORTRAIT) {
  const provider = screen.UNSAFE_getByType('RNCSafeAreaProvider');
  fireEvent(provider, 'insetsChange', { nativeEvent: metrics });
}

/** Android sends the press to the topmost `Modal`, and to `BackHandler` only when none is open. */
export function emitBackPress() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) fireEvent(modal, 'requestClose');
  else DeviceEventEmitter.emit('hardwareBackPress');
}

export function emitKeyboardShow() {
  const { width, height } = PORTRAIT.frame;
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: {
      screenX: 0,
      screenY: height - KEYBOARD_HEIGHT,
      width,
      height: KEYBOARD_HEIGHT,
    },
  });
}

export function emitKeyboardHide() {
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', {});
}

import { configure } from '@testing-library/react-native';
import type * as React from 'react';
import type * as ReactNative from 'react-native';

// Screens wait for real SQLite and files, which can be slow on a loaded CI machine.
configure({ asyncUtilTimeout: 30_000 });

// Results of real I/O and navigation timers arrive outside act(), as they do on the phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The library's own KeyboardAwareScrollView mock ignores ScrollViewComponent.
jest.mock('react-native-keyboard-controller', () => {
  const { createElement } = jest.requireActual<typeof React>('react');
  const { ScrollView } = jest.requireActual<typeof ReactNative>('react-native');
  function KeyboardAwareScrollView({
    ScrollViewComponent = ScrollView,
    ...props
  }: {
    ScrollViewComponent?: React.ElementType;
  }) {
    return createElement(ScrollViewComponent, props);
  }
  return {
    ...jest.requireActual<object>('react-native-keyboard-controller/jest'),
    KeyboardAwareScrollView,
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: () => Promise.resolve(), isLoaded: () => true }));

// Jest has no layout engine, so FlashList is given a 400 × 900 viewport and 60-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// React Native's own Modal mock omits the onDismiss call that iOS makes.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual<typeof React>('react');
  const { Platform } = jest.requireActual<typeof ReactNative>('react-native');
  function Modal(props: ReactNative.ModalProps) {
    const wasVisible = useRef(props.visible);
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisible.current && !props.visible) props.onDismiss?.();
      wasVisible.current = props.visible;
    });
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// This library takes a global Buffer to mean Node and its full TextDecoder, and decides once, when
// any of its modules first loads. It is loaded here without one, as on Hermes, so that the tests run
// the same decoders as the phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout. The package's jestSetup.js mocks the same module, but in
// version 2.0.2 it also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));

// Metro resolves this entry to its source. Jest resolves it to a CommonJS build, in which the
// Babel plugin does not recognize the gesture callbacks as worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The package's mock renders a modal in place, where the app hides it together with the screen.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const { createElement } = jest.requireActual('react');
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock');

  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      return createElement(Portal, null, super.render());
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

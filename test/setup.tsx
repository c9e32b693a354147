import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('@gorhom/bottom-sheet', () => {
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { createContext, useContext, useEffect, useId, useState, Fragment } =
    jest.requireActual('react');
  const PortalContext = createContext(null);

  // The library's mock draws a sheet in place and never dismisses it. The real one does both elsewhere.
  function BottomSheetModalProvider({ children }) {
    const [sheets, setSheets] = useState({});
    return (
      <PortalContext value={setSheets}>
        {children}
        {Object.entries(sheets).map(([id, content]) => (
          <Fragment key={id}>{content}</Fragment>
        ))}
      </PortalContext>
    );
  }

  function Portal({ children }) {
    const id = useId();
    const setSheets = useContext(PortalContext);
    useEffect(
      () => setSheets((sheets) => ({ ...sheets, [id]: children })),
      [children, id, setSheets],
    );
    useEffect(() => () => setSheets((sheets) => ({ ...sheets, [id]: null })), [id, setSheets]);
    return null;
  }

  class BottomSheetModal extends mock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
    render() {
      return <Portal>{this.props.children}</Portal>;
    }
  }

  return { ...mock, BottomSheetModal, BottomSheetModalProvider };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

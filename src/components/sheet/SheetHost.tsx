import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Host } from 'react-native-portalize';

export const OpenSheetsContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws sheets above the app, and puts the app out of reach of keyboards and screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, setOpenSheets] = useState(0);
  const covered = openSheets > 0;
  return (
    <OpenSheetsContext value={setOpenSheets}>
      <Host>
        <View collapsable={false} aria-hidden={covered} inert={covered} style={styles.app}>
          {children}
        </View>
      </Host>
    </OpenSheetsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

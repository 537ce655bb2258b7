import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

export interface AdSlotProps {
  label: string;
  textColor: string;
  /** The only kind of request that this app makes. A real slot must pass it on to its network. */
  nonPersonalised: true;
}

/** Fills the frame that it is given. */
export type AdSlot = ComponentType<AdSlotProps>;

/** The local `AdSlot`: a plain placeholder that makes no request. */
export const LocalAdSlot: AdSlot = ({ label, textColor }: AdSlotProps): ReactNode => (
  <View style={styles.slot}>
    <Text maxFontSizeMultiplier={1.5} style={{ color: textColor, fontSize: 12 }}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({ slot: { flex: 1, alignItems: 'center', justifyContent: 'center' } });

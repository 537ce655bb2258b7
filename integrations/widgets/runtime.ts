import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';

/**
 * The globals of expo-widgets' runtime. A function marked 'widget' is turned into a string and run there alone, so
 * it can reach nothing outside itself, Babel's helpers included: no spread and no array destructuring.
 */
export type WidgetRuntime = typeof Views & typeof Modifiers;

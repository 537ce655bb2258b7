export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Expo's command line makes no calls of its own. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

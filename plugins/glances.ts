import type { ExpoConfig } from 'expo/config';

export function withGlances(config: ExpoConfig): ExpoConfig {
  return config;
}

import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a vibrator refuses, which changes nothing for the user.
const ignore = (): void => undefined;

export const haptics = {
  /** Passing over a value or picking a segment. */
  tick: (): void => void selectionAsync().catch(ignore),
  /** Adding, deleting, pausing. */
  thud: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
};

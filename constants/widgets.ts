/** Names that the config plugins and the app must agree on. Renaming a widget removes it from users' home screens. */
export const IOS_WIDGET = 'QuoteWidget';
export const ANDROID_WIDGETS = { small: 'SmallQuotes', medium: 'MediumQuotes' } as const;

/** The app's scheme, as in app.config.ts. */
export const APP_LINK = 'stockquote://';

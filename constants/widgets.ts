// Names that the config plugins and the app must agree on. Renaming a widget, or moving a size to another name,
// removes it from users' home screens.

/** Each kind with its sizes, by WidgetKit's name for the size. */
export const IOS_WIDGETS = {
  QuoteWidget: { systemSmall: 'small', systemMedium: 'medium', accessoryRectangular: 'lockScreen' },
  LargeQuoteWidget: { systemLarge: 'large' },
} as const;

export const ANDROID_WIDGETS = { SmallQuotes: 'small', MediumQuotes: 'medium', LargeQuotes: 'large' } as const;

/** The app's scheme, as in app.config.ts. */
export const APP_LINK = 'stockquote://';

export * from './fields';
export * from './stocks';
export * from './transport';
// By name, so that the app builds these schemas when a screen first needs them.
export { headlineSchema, type Headline } from './news';
export { flowsSchema, todaySchema, type Flows, type TodayBrief } from './overview';
export {
  SERIES_PERIODS,
  SERIES_SYMBOLS,
  seriesSchema,
  type IndexSeries,
  type SeriesPeriod,
  type SeriesPoint,
  type SeriesSymbol,
} from './series';

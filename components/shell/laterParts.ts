// All that the first price does not need. It is one chunk on purpose: Metro moves whatever two chunks share
// (gestures, animation, SVG) into a common one that loads before the first paint.
export { GestureHandlerRootView } from 'react-native-gesture-handler';

export { QuotesScreen } from '@/components/chart/QuotesScreen';
export { FlowsScreen } from '@/components/flows/FlowsScreen';
export { CompareScreen } from '@/components/news/CompareScreen';
export { NewsScreen } from '@/components/news/NewsScreen';
export { SearchScreen } from '@/components/search/SearchScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { StandScreen } from '@/components/stand/StandScreen';
export { TodayScreen } from '@/components/today/TodayScreen';
export { FullList } from '@/components/watchlist/FullList';
export { startAppWideWork } from '@/services/app/appWideWork';

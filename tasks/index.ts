import './backgroundRefresh';

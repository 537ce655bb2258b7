import './androidWidgets';
import './backgroundRefresh';

import './androidCard';
import './androidWidgets';
import './backgroundRefresh';

// The card's service and its button can start the app with no screen, so their handlers are set as the bundle loads.
import '@/integrations/liveCard';

import './androidWidgets';
import './backgroundRefresh';

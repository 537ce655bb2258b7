import { defineBackgroundWork } from '@/integrations/background';
import { checkAlerts } from '@/services/alerts';
import { loadGlanceSource, refreshQuotesIfDue } from '@/services/glanceSource';
import { updateCard } from '@/services/liveCard';
import { saveReplies } from '@/services/savedReplies';
import { updateWidgets } from '@/services/widgetSync';

defineBackgroundWork(async () => {
  try {
    await loadGlanceSource();
    await refreshQuotesIfDue();
    await Promise.all([updateWidgets({ urgent: true }), updateCard()]);
    await checkAlerts();
  } finally {
    await saveReplies();
  }
});

import { defineBackgroundWork } from '@/integrations/background';
import { checkAlerts } from '@/services/alerts/checks';
import { updateCard } from '@/services/liveCard/card';
import { saveReplies } from '@/services/relay/savedReplies';
import { loadSnapshotSource, refreshQuotesIfDue } from '@/services/widgets/snapshot';
import { updateWidgets } from '@/services/widgets/sync';

defineBackgroundWork(async () => {
  try {
    await loadSnapshotSource();
    await refreshQuotesIfDue();
    await Promise.all([updateWidgets({ urgent: true }), updateCard()]);
    await checkAlerts();
  } finally {
    await saveReplies();
  }
});

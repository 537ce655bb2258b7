import { onCardEvent } from '@/integrations/liveCard/index.android';
import { endCard, openCardLink } from '@/services/liveCard/card';

onCardEvent({ tapped: openCardLink, turnedOff: () => endCard(), timedOut: () => endCard('ended') });

import { onCardEvent } from '@/integrations/liveCard/index.android';
import { endCard } from '@/services/liveCard/card';
import { followLink } from '@/services/taps/tappedPath';

onCardEvent({ tapped: followLink, turnedOff: () => endCard(), timedOut: () => endCard('ended') });

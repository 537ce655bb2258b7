import type { ReactNode } from 'react';

import { OverviewScreen } from '@/components/overview/OverviewScreen';
import { useMessages } from '@/contexts/language';
import { useResource } from '@/hooks/useResource';
import { flowsMessages } from '@/locales/flows';
import { flowsResource } from '@/services/overview/resources';

import { BreadthCard } from './BreadthCard';
import { ForeignFlowCard } from './ForeignFlowCard';
import { LeadingCard } from './LeadingCard';
import { NetBuyingCard } from './NetBuyingCard';

export function FlowsScreen(): ReactNode {
  const t = useMessages(flowsMessages);
  return (
    <OverviewScreen title={t.title} state={useResource(flowsResource)}>
      {(flows) => (
        <>
          <NetBuyingCard flows={flows} fields={['foreignNet', 'instNet', 'indivNet']} text={t.net} />
          <NetBuyingCard flows={flows} fields={['progArb', 'progNonArb']} text={t.program} />
          <BreadthCard flows={flows} />
          <ForeignFlowCard flows={flows} />
          <LeadingCard flows={flows} />
        </>
      )}
    </OverviewScreen>
  );
}

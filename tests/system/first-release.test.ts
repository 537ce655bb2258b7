import { beforeAll, it } from 'vitest';
import { buildBothReleases } from '../support/firstRelease';
beforeAll(buildBothReleases); it('x',()=>{});

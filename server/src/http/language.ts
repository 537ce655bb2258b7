import * as z from 'zod/mini';

import { LANGUAGES } from '@/domain/contract';

export const languageParameter = z._default(z.enum(LANGUAGES, { error: `give ${LANGUAGES.join(' or ')}` }), 'ko');

import { LANGUAGES } from '@/domain/contract';
import * as z from 'zod/mini';

export const languageParameter = z._default(z.enum(LANGUAGES, { error: `give ${LANGUAGES.join(' or ')}` }), 'ko');

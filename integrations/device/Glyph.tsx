import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/fonts/Icons.json';
import face from '@/assets/fonts/Icons.ttf';

export const Glyph = createIconSet(glyphs, 'Icons', face);

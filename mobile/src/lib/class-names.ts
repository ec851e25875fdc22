import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/theme/tokens';

/** Joins class names. Where two set the same property, the later argument wins. */
export const mergeClassNames = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

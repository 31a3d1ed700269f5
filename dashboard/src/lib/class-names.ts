import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { radius: ['control', 'card'], shadow: ['card', 'floating'] } },
});

/** Join class names. Of two conflicting Tailwind classes, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}

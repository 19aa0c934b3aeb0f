import type { Ports } from '@/types/ports';

export const watchMediaQueries: Ports['watchAccessNeeds'] = (onChange) => {
  const contrast = matchMedia('(prefers-contrast: more)');
  const motion = matchMedia('(prefers-reduced-motion: reduce)');
  const report = () => onChange({ highContrast: contrast.matches, reducedMotion: motion.matches });
  for (const query of [contrast, motion]) query.addEventListener('change', report);
  report();
};

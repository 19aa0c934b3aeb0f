import type { Sampler } from '@/dev/sampleData/createSampler';

/** Draws from the exponential distribution with mean 1. */
export function drawExponential(sampler: Sampler): number {
  return -Math.log(1 - sampler.drawNumber([0, 1]));
}

/** Draws from the standard normal distribution by the Box–Muller transform. */
export function drawNormal(sampler: Sampler): number {
  return Math.sqrt(2 * drawExponential(sampler)) * Math.cos(sampler.drawNumber([0, 2 * Math.PI]));
}

/** Draws a log-normal multiplier with mean 1. */
export function drawMultiplier(sampler: Sampler, logDeviation: number): number {
  return Math.exp(logDeviation * drawNormal(sampler) - logDeviation ** 2 / 2);
}

export function drawPoisson(sampler: Sampler, mean: number): number {
  let count = 0;
  for (let time = drawExponential(sampler); time < mean; time += drawExponential(sampler)) count++;
  return count;
}

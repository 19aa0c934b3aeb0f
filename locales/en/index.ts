export { default as common } from './common.json';
export { default as knots } from './knots.json';
export { default as lures } from './lures.json';
export { default as pro } from './pro.json';
export { default as rigs } from './rigs.json';
export { default as tackle } from './tackle.json';

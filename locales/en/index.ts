export { default as common } from './common.json';
export { default as lures } from './lures.json';
export { default as pro } from './pro.json';

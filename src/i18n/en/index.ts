export { default as account } from './account.json';
export { default as common } from './common.json';
export { default as jobs } from './jobs.json';
export { default as map } from './map.json';
export { default as sync } from './sync.json';

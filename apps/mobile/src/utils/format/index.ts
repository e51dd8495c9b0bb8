export * from './dates';
export * from './figures';

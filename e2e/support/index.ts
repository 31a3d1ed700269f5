export { expect } from '@playwright/test';

export * from './accessibility';
export * from './captures';
export * from './company';
export * from './fixtures';
export * from './Phone';
export * from './positions';
export * from './site';
export * from './time';

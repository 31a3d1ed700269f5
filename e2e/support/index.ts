export { expect } from '@playwright/test';

export * from './accessibility';
export * from './adminActions';
export * from './alerts';
export * from './browserNotifications';
export * from './browserSounds';
export * from './captures';
export * from './company';
export * from './dashboard';
export * from './downloads';
export * from './fixtures';
export * from './liveMap';
export * from './Phone';
export * from './positions';
export * from './site';
export * from './time';

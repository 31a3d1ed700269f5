export * from './captures';
export * from './FakeApi';
export * from './history';
export * from './records';
export * from './TestPhone';

export * from './captures';
export * from './FakeApi';
export * from './records';
export * from './TestPhone';

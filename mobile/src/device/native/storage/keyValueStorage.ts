import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createBatchedStorage } from './batchedStorage';

// A named storage is an SQLite database on both platforms, limited in size only by free space. The
// package's default export is its legacy storage.
export const keyValueStorage = createBatchedStorage(createAsyncStorage('beatline'));

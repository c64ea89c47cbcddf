import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const fanStorage = createAsyncStorage('firstfans-fan');
export const cacheStorage = createAsyncStorage('firstfans-catalog');

import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored key and value in one string. */
export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

import AsyncStorage from '@react-native-async-storage/async-storage';

// Android reports a permission that was never requested in the same way as a refused one, so the
// adapters record each request.
type PermissionName = 'notifications' | 'health';

export async function recordPermissionRequest(name: PermissionName): Promise<void> {
  await AsyncStorage.setItem(`permissionRequested.${name}`, 'true');
}

export async function wasPermissionRequested(name: PermissionName): Promise<boolean> {
  return (await AsyncStorage.getItem(`permissionRequested.${name}`)) !== null;
}

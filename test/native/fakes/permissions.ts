import { phone } from './phone';

export {
  openSettings,
  PERMISSIONS,
  RESULTS,
} from 'react-native-permissions/mock';

function getStatus(permission: string) {
  return phone.grantedPermissions.has(permission) ? 'granted' : 'denied';
}

function showPrompt(permission: string) {
  if (!phone.grantedPermissions.has(permission)) {
    phone.promptedPermissions.push(permission);
  }
  if (phone.refusedPermissions.has(permission)) {
    return 'blocked';
  }
  phone.grantedPermissions.add(permission);
  return 'granted';
}

export async function checkMultiple(permissions: string[]) {
  return Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
}

export async function requestMultiple(permissions: string[]) {
  return Object.fromEntries(permissions.map(name => [name, showPrompt(name)]));
}

export async function checkNotifications() {
  return { status: getStatus('notifications') };
}

export async function requestNotifications() {
  return { status: showPrompt('notifications') };
}

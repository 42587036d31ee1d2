import { userSchema, type UserChanges } from '@boiler/shared/contract/user';
import { api } from '../services/api.service';
import { createCachedStore } from './cachedStore';
import { leave } from './sessionStore';

export const accountStore = createCachedStore({
  name: 'account',
  schema: userSchema,
  load: () => api.get('/me', userSchema),
});

export const useAccount = accountStore.useEntry;

export const useTempUnit = () => accountStore.useSelected([], (user) => user?.tempUnit ?? 'C');

export async function changeAccount(changes: UserChanges) {
  accountStore.put(await api.send('PATCH', '/me', { body: changes, schema: userSchema }));
}

export async function deleteAccount() {
  await api.call('DELETE', '/me');
  await leave();
}

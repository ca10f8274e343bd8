import type { Address } from '@danchu/domain';
import { commit, deleting, queryClient, setting, updating, useRead, type Read } from '../../api';
import { addressesOf } from '../../api/queries/accounts';
import { useMyId } from '../../session';

const defaultFirst = (addresses: Address[]) =>
  [...addresses].sort((a, b) => Number(b.isDefault) - Number(a.isDefault));

/** My addresses, the default first. */
export function useAddressBook(): Read<Address[]> {
  const myId = useMyId();
  const read = useRead(myId ? addressesOf(myId) : null, { live: true, keep: true });
  return read.status === 'ready' ? { ...read, data: defaultFirst(read.data) } : read;
}

export async function saveAddress(book: Address[], address: Address) {
  const others = book.filter(({ id }) => id !== address.id);
  const deposed = address.isDefault ? others.filter(({ isDefault }) => isDefault) : [];
  await commit(
    setting('addresses', address.id, address),
    ...deposed.map(({ id }) => updating('addresses', id, { isDefault: false })),
  );
  // The listener may answer later than the write, and a picker chooses the address at once.
  const rest = others.map((other) =>
    deposed.includes(other) ? { ...other, isDefault: false } : other,
  );
  queryClient.setQueryData([addressesOf(address.userId)], [...rest, address]);
}

export function deleteAddress(book: Address[], address: Address) {
  const heir = address.isDefault && book.find(({ id }) => id !== address.id);
  const handOver = heir ? [updating('addresses', heir.id, { isDefault: true })] : [];
  return commit(deleting('addresses', address.id), ...handOver);
}

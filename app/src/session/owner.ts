import { create } from 'zustand';
import { watchUid } from '../api/auth';
import { queryClient } from '../api/queryClient';
import { handDeviceTo, useDevice } from '../device/storage';
import { useSession } from './session';

export const useOwnership = create(() => ({
  /** Until Auth answers, the device's last owner is taken to be signed in. */
  isConfirmed: false,
  /** The app starts afresh after each, so that no screen holds on to a former member's things. */
  signOuts: 0,
}));

function takeOwner(uid: string | null) {
  const former = useDevice.getState().owner;
  if (uid !== former) void handDeviceTo(uid);
  const hadProfile = former !== null && useSession.getState().status !== 'needs_profile';
  if (uid !== former && hadProfile) {
    queryClient.clear();
    useSession.setState(useSession.getInitialState());
    useOwnership.setState(({ signOuts }) => ({ signOuts: signOuts + 1 }));
  }
  useOwnership.setState({ isConfirmed: true });
}

/** Keeps the device's owner equal to whoever Auth says is signed in. Returns the function that stops. */
export const watchOwner = (): (() => void) => watchUid(takeOwner);

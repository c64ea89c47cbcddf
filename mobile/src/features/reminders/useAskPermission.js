import { useDispatch } from 'react-redux';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { permissionSeen } from './permissionSlice';

/** Gives a function that asks for notifications, unless the fan has already answered. */
export const useAskPermission = () => {
  const { reminderScheduler } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  return () =>
    reminderScheduler.requestPermission().then(
      (permission) => dispatch(permissionSeen(permission)),
      () => showToast({ message: "Couldn't ask to send notifications." }),
    );
};

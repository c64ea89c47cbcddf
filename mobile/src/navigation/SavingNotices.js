import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../components/ToastProvider';
import { selectWasSetAside, setAsideChanged } from '../store/recoverySlice';
import { selectHasSaveFailed } from '../store/savingSlice';

/** Tells the fan when what they made could not be saved or read. */
const SavingNotices = ({ save }) => {
  const hasFailed = useSelector(selectHasSaveFailed);
  const wasSetAside = useSelector(selectWasSetAside);
  const [retries, setRetries] = useState(0);
  const showToast = useToast();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!hasFailed) return undefined;
    return showToast({
      message: "Couldn't save your changes. Free up some storage.",
      action: { title: 'Retry', onPress: () => save().then(() => setRetries(retries + 1)) },
      isLasting: true,
    });
  }, [hasFailed, retries, save, showToast]);

  useEffect(() => {
    if (!wasSetAside) return undefined;
    return showToast({
      message:
        "Some of what you saved couldn't be read. Check your teams, reminders and checklists.",
      action: { title: 'OK', onPress: () => dispatch(setAsideChanged(false)) },
      isLasting: true,
    });
  }, [wasSetAside, dispatch, showToast]);

  return null;
};

export default SavingNotices;

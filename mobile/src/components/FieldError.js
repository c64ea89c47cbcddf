import Note from './Note';
import { useAnnouncement } from './useAnnouncement';

const FieldError = ({ message, style }) => {
  useAnnouncement(message);
  return (
    message && (
      <Note role="alert" icon="alert-circle-outline" color="danger" text={message} style={style} />
    )
  );
};

export default FieldError;

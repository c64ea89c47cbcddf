import { momentText } from './momentText';
import { styles } from './styles';
import Tool from './Tool';

/** Given `onOpen(link)`, each notification can be tapped. */
const NotificationList = ({ title, notifications, zone, onOpen }) => {
  const Item = onOpen ? 'button' : 'article';
  return (
    <Tool title={title} aside={notifications.length || 'None'}>
      {notifications.map(({ promotionId, fireAt, link, ...text }) => (
        <Item
          key={`${promotionId} ${fireAt}`}
          style={{ ...styles.notification, cursor: onOpen && 'pointer' }}
          onClick={() => onOpen?.(link)}
        >
          <span style={styles.title}>{text.title}</span>
          <span>{text.body}</span>
          <span style={styles.quiet}>{momentText(fireAt, zone)}</span>
        </Item>
      ))}
    </Tool>
  );
};

export default NotificationList;

import { styles } from './styles';

const Tool = ({ title, aside, children }) => (
  <section aria-label={title} style={styles.tool}>
    <h2 style={styles.title}>
      {title} <span style={styles.quiet}>{aside}</span>
    </h2>
    <div style={styles.line}>{children}</div>
  </section>
);

export default Tool;

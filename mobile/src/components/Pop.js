import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { springTo } from './motion';

/** Springs its content up from small at the moment `when` turns true. */
const Pop = ({ when, children }) => {
  const [scale] = useState(() => new Animated.Value(1));
  const before = useRef(when);

  useEffect(() => {
    if (when && !before.current) springTo(scale, 1, { from: 0.4 });
    before.current = when;
  }, [when, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
};

export default Pop;

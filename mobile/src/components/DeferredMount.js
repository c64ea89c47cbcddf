import { useDeferredValue } from 'react';

/**
 * Mounts `children` in a low-priority render after the parent's first paint. For the last content
 * of a page, where mounting late shifts nothing.
 */
const DeferredMount = ({ children }) => {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
};

export default DeferredMount;
